import {drawPose, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {drawPoseFor, receiveSelfie, verificationOf} from '../features/verification/index.ts';
import {handle} from '../services/http/route.ts';
import {withUpload} from '../services/http/upload.ts';

export const routes = [
  handle(getVerification, ({deps, caller}) => verificationOf(deps.db, deps, caller.userId)),
  handle(drawPose, ({deps, caller, body}) => drawPoseFor(deps, caller.userId, body.faceOnly)),
  handle(sendSelfie, ({deps, caller, params, request}) =>
    withUpload(request, bytes => receiveSelfie(deps, caller.userId, params.id, bytes)),
  ),
];
