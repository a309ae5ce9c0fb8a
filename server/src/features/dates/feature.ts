import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberBlocked, memberDeleting, memberSuspended, profileTakenDown} from '../signals.ts';
import {severDates} from './moves.ts';
import {tellOfSevering} from './announce.ts';
import {remindOfDates} from './reminders.ts';
import {allDates} from './views.ts';

export const feature: Feature = {
  jobs: [remindOfDates, tellOfSevering],

  reactions: [
    on(memberBlocked, (tx, deps, {ownerId, targetId}) => severDates(tx, deps, ownerId, targetId)),
    ...[memberSuspended, profileTakenDown, memberDeleting].map(signal =>
      on<{userId: string}>(signal, (tx, deps, {userId}) => severDates(tx, deps, userId)),
    ),
  ],

  async exportData(deps, userId) {
    const dates = await allDates(deps, userId);
    return {dates: dates.map(({partner, ...date}) => ({...date, partnerId: partner.userId}))};
  },
};
