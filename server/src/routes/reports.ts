import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {listEarlierMessages} from '#contract/reports/evidence';
import {readEvidence} from '../features/moderation/index.ts';
import {fileReport, receivePublicReport} from '../features/reports/index.ts';
import {handle} from '../services/http/route.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';

export const routes = [
  handle(reportMember, ({deps, caller, body}) => fileReport(deps, caller.userId, body)),
  handle(reportWithoutAccount, ({deps, body, language, request}) =>
    receivePublicReport(deps, body, {language, ip: visitorAddress(request)}),
  ),
  handle(listEarlierMessages, ({deps, caller, params, query}) =>
    readEvidence(deps, caller.userId, params.id, query),
  ),
];
