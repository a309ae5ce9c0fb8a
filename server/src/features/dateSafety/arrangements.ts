import {randomBytes} from 'node:crypto';
import {MINUTE_MS} from '#contract/common/calendar';
import {dateChanged} from '#contract/dates/endpoints';
import {dateErrors} from '#contract/dates/errors';
import {endOf, statusAt} from '#contract/dates/machine';
import {shareExpiry} from '#contract/dateSafety/endpoints';
import type {DateFeedback, DateView} from '#contract/dates/views';
import {later} from '../../services/clock.ts';
import type {Tables, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {loadDate, lockDate, notifyOfDate, partnerIn, type DateRow} from '../dates/index.ts';

const TOKEN_BYTES = 24;
const CHECK_IN_REMINDER_LEAD_MS = 30 * MINUTE_MS;

export const NOT_SHARED = {shareToken: null, shareTimeZone: null, remindAt: null};

type Arrangements = Partial<Tables['dateSafety']>;

interface Scene {
  tx: Tx;
  date: DateRow;
  own: Arrangements;
  now: Date;
  save: (change: Arrangements) => Promise<void>;
}

/** Works on the caller's own row for a date that was once accepted, whatever became of it since. */
function arrange(
  deps: Deps,
  userId: string,
  dateId: string,
  act: (scene: Scene) => Promise<void>,
): Promise<DateView> {
  return deps.db.transaction().execute(async tx => {
    const date = await lockDate(tx, userId, dateId);
    if (!date.acceptedAt) throw new Refusal(dateErrors.date_not_accepted);
    const own = await tx
      .selectFrom('dateSafety')
      .selectAll()
      .where('dateId', '=', dateId)
      .where('userId', '=', userId)
      .executeTakeFirst();

    async function save(change: Arrangements): Promise<void> {
      await tx
        .insertInto('dateSafety')
        .values({...change, dateId, userId})
        .onConflict(conflict => conflict.columns(['dateId', 'userId']).doUpdateSet(change))
        .execute();
      // Only to the caller's own devices: even a bare event would tell the partner something.
      await deps.events.publish(tx, [userId], dateChanged, {id: dateId});
    }

    await act({tx, date, own: own ?? {}, now: deps.clock.now(), save});
    return loadDate(tx, deps, userId, dateId);
  });
}

export function share(
  deps: Deps,
  userId: string,
  dateId: string,
  timeZone: string,
): Promise<DateView> {
  return arrange(deps, userId, dateId, async ({date, own, now, save}) => {
    if (now >= shareExpiry(date.startsAt)) throw new Refusal(dateErrors.sharing_over);
    if (own.shareToken) return;
    await save({
      shareToken: randomBytes(TOKEN_BYTES).toString('base64url'),
      shareTimeZone: timeZone,
      remindAt: own.checkedInAt ? null : later(endOf(date.startsAt), -CHECK_IN_REMINDER_LEAD_MS),
    });
  });
}

export function stopSharing(deps: Deps, userId: string, dateId: string): Promise<DateView> {
  return arrange(deps, userId, dateId, ({save}) => save(NOT_SHARED));
}

export function recordCheckIn(deps: Deps, userId: string, dateId: string): Promise<DateView> {
  return arrange(deps, userId, dateId, async ({date, now, save}) => {
    if (now < date.startsAt) throw new Refusal(dateErrors.date_not_started);
    await save({checkedInAt: now, remindAt: null});
  });
}

export function recordFeedback(
  deps: Deps,
  userId: string,
  dateId: string,
  {met, again}: DateFeedback,
): Promise<DateView> {
  return arrange(deps, userId, dateId, async ({tx, date, own, now, save}) => {
    if (statusAt(date, now) !== 'done') throw new Refusal(dateErrors.date_not_over);
    if (own.met === met && own.again === again) return;
    // An answer that could be changed would let someone say yes only to learn the other's.
    if (typeof own.met === 'boolean') throw new Refusal(dateErrors.feedback_given);
    await save({met, again});

    const {safety} = await loadDate(tx, deps, userId, dateId);
    if (!safety?.mutualYes) return;
    const partnerId = partnerIn(date, userId);
    await deps.events.publish(tx, [partnerId], dateChanged, {id: dateId});
    await notifyOfDate(tx, deps, {news: 'mutualYes', dateId, userId: partnerId, aboutId: userId});
  });
}
