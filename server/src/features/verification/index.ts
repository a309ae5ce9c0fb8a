export {drawPoseFor, receiveSelfie, verificationOf} from './attempts.ts';
export {decideSelfie, selfieToReview} from './review.ts';
export {accountsWithSameSelfie} from './reuse.ts';
