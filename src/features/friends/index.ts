export {FriendButton} from './FriendButton';
