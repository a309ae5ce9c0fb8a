import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {drawPose, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {fileReport, receivePublicReport} from '../features/reports/index.ts';
import {drawPoseFor, receiveSelfie, verificationOf} from '../features/verification/index.ts';
import {handle} from '../services/http/route.ts';
import {withUpload} from '../services/http/upload.ts';
import {visitorAddress} from '../services/http/visitorAddress.ts';

export const routes = [
  handle(reportMember, ({deps, caller, body}) => fileReport(deps, caller.userId, body)),
  handle(reportWithoutAccount, ({deps, body, language, request}) =>
    receivePublicReport(deps, body, {language, ip: visitorAddress(request)}),
  ),
  handle(getVerification, ({deps, caller}) => verificationOf(deps.db, deps, caller.userId)),
  handle(drawPose, ({deps, caller, body}) => drawPoseFor(deps, caller.userId, body.faceOnly)),
  handle(sendSelfie, ({deps, caller, params, request}) =>
    withUpload(request, bytes => receiveSelfie(deps, caller.userId, params.id, bytes)),
  ),
];
