import {FRIEND_LISTS, listFriends, type FriendList} from '#contract/friends/endpoints';
import {useList, type List} from '../../hooks';
import {useBadges} from '../auth';

export function useFriends(list: FriendList): List<typeof listFriends> {
  return useList(listFriends, {query: {list}}, {keep: FRIEND_LISTS.length});
}

export function useFriendRequestCount(): number {
  return useBadges().data?.friendRequests ?? 0;
}
