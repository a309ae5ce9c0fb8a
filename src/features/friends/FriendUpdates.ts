import {friendshipChanged, getFriendship, listFriends} from '#contract/social/friends';
import {useCatchUp, useServerEvent} from '../../hooks';
import {refresh} from '../../services/http';

const refreshFriends = () => refresh(listFriends, getFriendship);

export function FriendUpdates(): null {
  useServerEvent(friendshipChanged, refreshFriends);
  useCatchUp(refreshFriends);
  return null;
}
