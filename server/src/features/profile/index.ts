export {eraseConsentedData} from './consent.ts';
export {createProfile} from './createProfile.ts';
export {decideRevision} from './decideRevision.ts';
export {editProfile} from './editProfile.ts';
export {loadMemberDetail} from './memberDetail.ts';
export {
  approveRejectedPhoto,
  grantBadge,
  rejectApprovedPhoto,
  restoreProfile,
  takeDownProfile,
} from './moderatorActions.ts';
export {loadOwnProfile} from './ownProfile.ts';
export {requireConsent, requireConsentFor} from './requireConsent.ts';
