import {dateChanged} from '#contract/dates/endpoints';
import {dateErrors} from '#contract/dates/errors';
import {transition, type DateAction} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {notifyOfDate} from './notices.ts';
import {involves, lockDate, partnerIn, roleIn} from './parties.ts';
import {reminderTime} from './reminders.ts';
import type {DateRow} from './tables.ts';
import {loadDate, underTab} from './views.ts';

const NOTICE_OF = {accept: 'accepted', decline: 'declined', cancel: 'cancelled'} as const;

interface Move {
  /** Locked by the caller. */
  date: DateRow;
  action: DateAction;
  userId: string;
  now: Date;
}

/** Applies the state machine and tells both members' apps. False if it had already happened. */
export async function applyMove(
  tx: Tx,
  {events}: Deps,
  {date, action, userId, now}: Move,
): Promise<boolean> {
  const result = transition(date, action, roleIn(date, userId), now);
  if (result.outcome === 'refused') throw new Refusal(dateErrors[result.reason]);
  if (result.outcome === 'repeated') return false;

  const {status} = result;
  await tx
    .updateTable('dates')
    .set(
      status === 'accepted'
        ? {status, acceptedAt: now, remindAt: reminderTime(date.startsAt, now)}
        : {status, remindAt: null},
    )
    .where('id', '=', date.id)
    .execute();
  await events.publish(tx, [date.proposerId, date.recipientId], dateChanged, {id: date.id});
  return true;
}

export function answerDate(
  deps: Deps,
  userId: string,
  id: string,
  action: keyof typeof NOTICE_OF,
): Promise<DateView> {
  return deps.db.transaction().execute(async tx => {
    const date = await lockDate(tx, userId, id);
    if (await applyMove(tx, deps, {date, action, userId, now: deps.clock.now()})) {
      await notifyOfDate(tx, deps, {
        notice: NOTICE_OF[action],
        dateId: id,
        userId: partnerIn(date, userId),
        aboutId: userId,
      });
    }
    return loadDate(tx, deps, userId, id);
  });
}

/** Cancels a member's open and accepted dates, with everyone or with one partner. */
export async function severDates(
  tx: Tx,
  deps: Deps,
  userId: string,
  partnerId?: string,
): Promise<void> {
  const now = deps.clock.now();
  const parties = partnerId ? [userId, partnerId] : [userId];
  const dates = await tx
    .selectFrom('dates')
    .selectAll()
    .where(eb => eb.and([...parties.map(involves), eb.not(underTab('past', now))]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const date of dates) {
    await applyMove(tx, deps, {date, action: 'sever', userId, now});
    // Nobody should travel for nothing. But once it has started, the two may be sitting together.
    if (date.status === 'accepted' && date.startsAt > now) {
      await notifyOfDate(tx, deps, {
        notice: 'severed',
        dateId: date.id,
        userId: partnerIn(date, userId),
      });
    }
  }
}
