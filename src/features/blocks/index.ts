export {BlockedMembers} from './BlockedMembers';
export {useBlocking} from './useBlocking';
export {useMemberMenu} from './useMemberMenu';
export {MemberMenuButton} from './MemberMenuButton';
