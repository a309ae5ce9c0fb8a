export {MemberAvatar} from './MemberAvatar';
export {MemberCardView} from './MemberCardView';
export {MemberHeading} from './MemberHeading';
export {useLabel} from './useLabel';
export {useActivity, useMemberName} from './wording';
