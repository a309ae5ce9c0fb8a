export {FriendButton} from './FriendButton';
export {Friends} from './Friends';
