export {loadCards, loadViewer, type Viewer} from './cards.ts';
export {loadMemberRef, presentMemberRef, seenMember} from './memberRefs.ts';
export {
  inTouchWith,
  isInTouch,
  memberState,
  requireVisible,
  stateOf,
  stateSeenBy,
  visibleTo,
  type MemberState,
} from './visibility.ts';
