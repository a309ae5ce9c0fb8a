export {FriendButton} from './FriendButton';
export {Friends} from './Friends';
export {FriendUpdates, useFriendRequestCount} from './live';
