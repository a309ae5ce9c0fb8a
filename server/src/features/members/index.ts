export {hasBlocked, type Id} from './blocked.ts';
export {loadCards, loadViewer} from './cards.ts';
export {choiceOf} from './choice.ts';
export {loadMemberRef, presentMemberRef, seenMember} from './memberRefs.ts';
export {hasShownPhoto, isPhotoPublished, isPublishedPhoto, isShownPhoto} from './shownPhotos.ts';
export {
  inTouchWith,
  isInTouch,
  memberState,
  requireVisible,
  stateOf,
  type MemberState,
} from './visibility.ts';
export {isResting, lastActiveOn} from './resting.ts';
