import {sql} from 'kysely';
import {DAY_MS} from '#contract/common/calendar';
import type {FriendList} from '#contract/friends/endpoints';
import {later} from '../../services/clock.ts';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberBlocked} from '../signals.ts';
import {part} from './bonds.ts';
import {friendEntries} from './lists.ts';

const forgetClosedRequests: Job = {
  name: 'friends.forget-closed-requests',
  cron: '25 4 * * *',
  async run({db, clock}) {
    await db
      .deleteFrom('friendRequests')
      .where(sql<boolean>`not open and not declined`)
      .where('sentAt', '<', later(clock.now(), -DAY_MS))
      .execute();
  },
};

export const feature: Feature = {
  jobs: [forgetClosedRequests],
  reactions: [
    on(memberBlocked, (tx, deps, {ownerId, targetId}) => part(tx, deps, ownerId, targetId)),
  ],

  async exportData({db}, userId) {
    const exported = async (list: FriendList) =>
      (await friendEntries(db, userId, list).execute()).map(({id, at}) => ({
        userId: id,
        since: at,
      }));
    return {
      friends: await exported('friends'),
      friendRequestsSent: await exported('sent'),
      friendRequestsReceived: await exported('received'),
    };
  },
};
