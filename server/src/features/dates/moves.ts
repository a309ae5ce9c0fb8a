import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {dateChanged} from '#contract/dates/endpoints';
import {dateErrors} from '#contract/dates/errors';
import {transition, type DateAction} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {appendDateNews, revealTo} from '../chat/index.ts';
import {notifyOfDate, tellOfSevering} from './announce.ts';
import {involves, lockDate, partnerIn, roleIn} from './parties.ts';
import {reminderTime} from './reminders.ts';
import type {DateRow} from './tables.ts';
import {loadDate, underTab} from './views.ts';

const NEWS_OF = {accept: 'accepted', decline: 'declined', cancel: 'cancelled'} as const;

interface Move {
  action: DateAction;
  userId: string;
  now: Date;
}

/**
 * Applies the state machine to dates that the caller has locked, and tells their members' apps.
 * False if it had already happened.
 */
export async function applyMove(
  tx: Tx,
  {events}: Deps,
  dates: DateRow[],
  {action, userId, now}: Move,
): Promise<boolean> {
  const moved = dates.flatMap(date => {
    const result = transition(date, action, roleIn(date, userId), now);
    if (result.outcome === 'refused') throw new Refusal(dateErrors[result.reason]);
    return result.outcome === 'moved' ? {...date, status: result.status} : [];
  });
  if (!moved[0]) return false;

  // An action leads to one status, and dates are accepted one at a time.
  const {status, startsAt} = moved[0];
  const change =
    status === 'accepted'
      ? {status, acceptedAt: now, remindAt: reminderTime(startsAt, now)}
      : {status, settledAt: now, remindAt: null};
  const ids = moved.map(({id}) => id);
  await tx
    .updateTable('dates')
    .set(change)
    .where(sql<boolean>`id = ${anyId(ids)}`)
    .execute();
  await events.publishEach(
    tx,
    dateChanged,
    moved.map(({id, proposerId, recipientId}) => ({to: [proposerId, recipientId], data: {id}})),
  );
  return true;
}

export function answerDate(
  deps: Deps,
  userId: string,
  id: string,
  action: keyof typeof NEWS_OF,
): Promise<DateView> {
  return deps.db.transaction().execute(async tx => {
    const date = await lockDate(tx, userId, id);
    if (await applyMove(tx, deps, [date], {action, userId, now: deps.clock.now()})) {
      if (action === 'accept') await revealTo(tx, userId, date.proposerId, 'accepted');
      const isWithdrawal =
        action === 'cancel' && date.status === 'proposed' && date.proposerId === userId;
      const news = isWithdrawal ? 'withdrawn' : NEWS_OF[action];
      const {quiet} = await appendDateNews(tx, deps, {
        conversationId: date.conversationId,
        senderId: userId,
        content: {kind: `date_${news}`, dateId: id},
      });
      if (!quiet)
        await notifyOfDate(tx, deps, {
          news,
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
): Promise<DateRow[]> {
  const now = deps.clock.now();
  const parties = partnerId ? [userId, partnerId] : [userId];
  const dates = await tx
    .selectFrom('dates')
    .selectAll()
    .where(eb => eb.and([...parties.map(involves), eb.not(underTab('past', now))]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  await applyMove(tx, deps, dates, {action: 'sever', userId, now});

  // Nobody should travel for nothing. But once it has started, the two may be sitting together.
  const toTell = dates
    .filter(date => date.status === 'accepted' && date.startsAt > now)
    .map(date => ({dateId: date.id, userId: partnerIn(date, userId), clientId: randomUUID()}));
  if (toTell.length > 0) await deps.queue.enqueue(tx, tellOfSevering, {toTell});
  return dates;
}
