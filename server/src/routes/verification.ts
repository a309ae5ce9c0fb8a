import {drawPose, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {limitUploads} from '../features/photos/index.ts';
import {drawPoseFor, receiveSelfie, verificationOf} from '../features/verification/index.ts';
import {handle} from '../services/http/route.ts';
import {withUpload} from '../services/http/upload.ts';

export const routes = [
  handle(getVerification, ({deps, caller}) => verificationOf(deps.db, deps, caller.userId)),
  handle(drawPose, ({deps, caller, body}) => drawPoseFor(deps, caller.userId, body.faceOnly)),
  handle(sendSelfie, async ({deps, caller: {userId}, params, request}) => {
    await limitUploads(deps, userId);
    return withUpload(request, userId, bytes => receiveSelfie(deps, userId, params.id, bytes));
  }),
];
