import {eitherWay} from '../../services/database/eitherWay.ts';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberBlocked} from '../signals.ts';
import {visibleFavourites} from './favourites.ts';

export const feature: Feature = {
  reactions: [
    on(memberBlocked, (tx, _, {ownerId, targetId}) =>
      tx
        .deleteFrom('favourites')
        .where(eitherWay(['ownerId', 'targetId'], ownerId, targetId))
        .execute(),
    ),
  ],

  async exportData(deps, userId) {
    const favourites = await visibleFavourites(deps, userId).execute();
    return {favourites: favourites.map(({id, at}) => ({userId: id, since: at}))};
  },
};
