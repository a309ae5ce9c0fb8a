import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {fileReport, receivePublicReport} from '../features/reports/index.ts';
import {handle} from '../services/http/route.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';

export const routes = [
  handle(reportMember, ({deps, caller, body}) => fileReport(deps, caller.userId, body)),
  handle(reportWithoutAccount, ({deps, body, language, request}) =>
    receivePublicReport(deps, body, {language, ip: visitorAddress(request)}),
  ),
];
