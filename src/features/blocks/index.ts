export {refreshAfterBlock} from './useBlocking';
export {useMemberMenu} from './useMemberMenu';
