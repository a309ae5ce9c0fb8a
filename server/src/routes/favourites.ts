import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '#contract/favourites/endpoints';
import {favour, favouriteCards, isFavourite, unfavour} from '../features/favourites/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listFavourites, ({deps, caller, query}) =>
    favouriteCards(deps, caller.userId, query.cursor),
  ),
  handle(getFavourite, async ({deps, caller, params}) => ({
    favourite: await isFavourite(deps, caller.userId, params.userId),
  })),
  handle(addFavourite, ({deps, caller, params}) => favour(deps, caller.userId, params.userId)),
  handle(removeFavourite, ({deps, caller, params}) => unfavour(deps, caller.userId, params.userId)),
];
