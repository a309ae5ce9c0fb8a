export {BlockedMembers} from './BlockedMembers';
export {useBlocking} from './useBlocking';
export {useMemberMenu} from './useMemberMenu';
export {MemberMenuButton} from './MemberMenuButton';
export {BlockedNotice, UnlessBlocked} from './BlockedNotice';
export {useBlock} from './useBlock';
