export {BlockedMembers} from './BlockedMembers';
export {refreshAfterBlock} from './useBlocking';
export {useMemberMenu} from './useMemberMenu';
