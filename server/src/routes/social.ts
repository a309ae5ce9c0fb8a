import {blockMember, getBlock, listBlocks, unblockMember} from '#contract/blocks/endpoints';
import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '#contract/favourites/endpoints';
import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  getFriendship,
  listFriends,
  requestFriendship,
} from '#contract/friends/endpoints';
import {block, blockedMembers, blockStatus, unblock} from '../features/blocks/index.ts';
import {favour, favouriteCards, isFavourite, unfavour} from '../features/favourites/index.ts';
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
  handle(listBlocks, ({deps, caller, query}) => blockedMembers(deps, caller.userId, query.cursor)),
  handle(getBlock, ({deps, caller, params}) => blockStatus(deps, caller.userId, params.userId)),
  handle(blockMember, ({deps, caller, params}) => block(deps, caller.userId, params.userId)),
  handle(unblockMember, ({deps, caller, params}) => unblock(deps, caller.userId, params.userId)),

  handle(listFavourites, ({deps, caller, query}) =>
    favouriteCards(deps, caller.userId, query.cursor),
  ),
  handle(getFavourite, async ({deps, caller, params}) => ({
    favourite: await isFavourite(deps, caller.userId, params.userId),
  })),
  handle(addFavourite, ({deps, caller, params}) => favour(deps, caller.userId, params.userId)),
  handle(removeFavourite, ({deps, caller, params}) => unfavour(deps, caller.userId, params.userId)),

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
