export {MemberAvatar} from './MemberAvatar';
export {MemberCardView} from './MemberCardView';
export {MemberHeading} from './MemberHeading';
export {useOpenCard, useOpenedCard} from './openedCard';
export {SharedValues} from './SharedValues';
export {useLabel} from './useLabel';
export {useActivity, useInCommon, useMemberName} from './wording';
