export {FriendButton} from './FriendButton';
export {Friends} from './Friends';
export {useFriendRequestCount} from './live';
