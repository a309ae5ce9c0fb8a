import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  getFriendship,
  listFriends,
  requestFriendship,
} from '#contract/friends/endpoints';
import {
  acceptRequest,
  askFriendship,
  declineRequest,
  friendPage,
  friendshipWith,
  withdrawOrRemove,
} from '../features/friends/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listFriends, ({deps, caller, query}) =>
    friendPage(deps, caller.userId, query.list, query.cursor),
  ),
  handle(getFriendship, ({deps, caller, params}) =>
    friendshipWith(deps, caller.userId, params.userId),
  ),
  handle(requestFriendship, ({deps, caller, params}) =>
    askFriendship(deps, caller.userId, params.userId),
  ),
  handle(acceptFriendship, ({deps, caller, params}) =>
    acceptRequest(deps, caller.userId, params.userId),
  ),
  handle(declineFriendship, ({deps, caller, params}) =>
    declineRequest(deps, caller.userId, params.userId),
  ),
  handle(endFriendship, ({deps, caller, params}) =>
    withdrawOrRemove(deps, caller.userId, params.userId),
  ),
];
