import {HOUR_MS, MINUTE_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Job} from '../../services/deps.ts';
import {notifyOfDate} from './announce.ts';

export const REMINDER_LEAD_MS = 2 * HOUR_MS;
const LATE_REMINDER_LEAD_MS = 30 * MINUTE_MS;

/** Null when the date is accepted so late that a reminder would only repeat the acceptance. */
export function reminderTime(startsAt: Date, now: Date): Date | null {
  const times = [REMINDER_LEAD_MS, LATE_REMINDER_LEAD_MS].map(lead => later(startsAt, -lead));
  return times.find(time => time > now) ?? null;
}

export const remindOfDates: Job = {
  name: 'dates.remind',
  cron: '* * * * *',
  run: deps =>
    deps.db.transaction().execute(async tx => {
      const now = deps.clock.now();
      const due = await tx
        .updateTable('dates')
        .set({remindAt: null})
        // A row that is being answered or cancelled right now is left for the next minute.
        .where(
          'id',
          'in',
          tx
            .selectFrom('dates')
            .select('id')
            .where('remindAt', '<=', now)
            .forNoKeyUpdate()
            .skipLocked(),
        )
        .returning(['id', 'proposerId', 'recipientId', 'startsAt'])
        .execute();
      for (const date of due.filter(({startsAt}) => startsAt > now)) {
        for (const userId of [date.proposerId, date.recipientId]) {
          await notifyOfDate(tx, deps, {news: 'reminder', dateId: date.id, userId});
        }
      }
    }),
};
