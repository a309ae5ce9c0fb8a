import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {
  memberBlocked,
  memberDeleting,
  memberSuspended,
  profileTakenDown,
  suspensionLifted,
} from '../signals.ts';
import {severDates} from './moves.ts';
import {tellOfSevering} from './announce.ts';
import {remindOfDates} from './reminders.ts';
import {explainSevering, severForSuspension} from './suspension.ts';
import {allDates} from './views.ts';

export const feature: Feature = {
  jobs: [remindOfDates, tellOfSevering, explainSevering],

  reactions: [
    on(memberBlocked, (tx, deps, {ownerId, targetId}) => severDates(tx, deps, ownerId, targetId)),
    on(memberSuspended, (tx, deps, {userId}) => severForSuspension(tx, deps, userId)),
    on(suspensionLifted, (tx, {queue}, {userId}) => queue.enqueue(tx, explainSevering, {userId})),
    ...[profileTakenDown, memberDeleting].map(signal =>
      on<{userId: string}>(signal, (tx, deps, {userId}) => severDates(tx, deps, userId)),
    ),
  ],

  async exportData(deps, userId) {
    const dates = await allDates(deps, userId);
    return {dates: dates.map(({partner, ...date}) => ({...date, partnerId: partner.userId}))};
  },
};
