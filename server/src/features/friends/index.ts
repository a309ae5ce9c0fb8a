export {countFriendRequests, friendPage, friendshipWith} from './lists.ts';
export {acceptRequest, askFriendship, declineRequest, withdrawOrRemove} from './requests.ts';
