import {eitherWay} from '../../services/database/eitherWay.ts';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberBlocked} from '../signals.ts';

export const feature: Feature = {
  reactions: [
    on(memberBlocked, (tx, _, {ownerId, targetId}) =>
      tx
        .deleteFrom('favourites')
        .where(eitherWay(['ownerId', 'targetId'], ownerId, targetId))
        .execute(),
    ),
  ],

  async exportData({db}, userId) {
    const favourites = await db
      .selectFrom('favourites')
      .select(['targetId as userId', 'createdAt'])
      .where('ownerId', '=', userId)
      .execute();
    return {favourites};
  },
};
