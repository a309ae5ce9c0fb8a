import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '#contract/favourites/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';
import {after, anyone, bothWays, ownSide} from '../support/ties.ts';

export const scenario: Scenario = {
  samples: [
    sample(listFavourites),
    sample(addFavourite, anyone, ownSide),
    sample(getFavourite, after(addFavourite), ownSide),
    sample(removeFavourite, after(addFavourite), ownSide),
  ],

  live: stage => bothWays(stage, addFavourite),
};
