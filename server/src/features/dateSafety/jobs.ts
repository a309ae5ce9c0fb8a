import {SHARE_LIFETIME_MS} from '#contract/dateSafety/endpoints';
import {later} from '../../services/clock.ts';
import type {Job} from '../../services/deps.ts';
import {notifyOfDate} from '../dates/index.ts';
import {NOT_SHARED} from './arrangements.ts';

export const remindToCheckIn: Job = {
  name: 'date-safety.remind',
  cron: '* * * * *',
  run: deps =>
    deps.db.transaction().execute(async tx => {
      const due = await tx
        .updateTable('dateSafety')
        .set({remindAt: null})
        .where('remindAt', '<=', deps.clock.now())
        .returning(['dateId', 'userId'])
        .execute();
      for (const waiting of due) await notifyOfDate(tx, deps, {news: 'checkIn', ...waiting});
    }),
};

export const forgetExpiredLinks: Job = {
  name: 'date-safety.forget-expired-links',
  cron: '30 4 * * *',
  async run({db, clock}) {
    await db
      .updateTable('dateSafety')
      .from('dates')
      .set(NOT_SHARED)
      .whereRef('dates.id', '=', 'dateSafety.dateId')
      .where('shareToken', 'is not', null)
      .where('startsAt', '<=', later(clock.now(), -SHARE_LIFETIME_MS))
      .execute();
  },
};
