import {
  FRIEND_LISTS,
  friendshipChanged,
  getFriendship,
  listFriends,
  type FriendList,
} from '#contract/friends/endpoints';
import {useCatchUp, useList, useServerEvent, type List} from '../../hooks';
import {refresh} from '../../services/http';

export function refreshFriends(): void {
  refresh(listFriends, getFriendship);
}

export function useFriends(list: FriendList): List<typeof listFriends> {
  return useList(listFriends, {query: {list}}, {keep: FRIEND_LISTS.length});
}

export function useFriendRequestCount(): number {
  return useFriends('received').items?.length ?? 0;
}

export function FriendUpdates(): null {
  useServerEvent(friendshipChanged, refreshFriends);
  useCatchUp(refreshFriends);
  return null;
}
