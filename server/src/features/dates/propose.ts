import {randomUUID} from 'node:crypto';
import {dateChanged, type DateProposal} from '#contract/dates/endpoints';
import {dateErrors} from '#contract/dates/errors';
import {statusAt} from '#contract/dates/machine';
import {startRule} from '#contract/dates/rules';
import type {DateView} from '#contract/dates/views';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal, refuseField} from '../../services/refusal.ts';
import {spendCoins} from '../billing/index.ts';
import {appendEntry} from '../chat/index.ts';
import {applyMove} from './moves.ts';
import {notifyOfDate} from './announce.ts';
import {lockDate} from './parties.ts';
import {loadDate} from './views.ts';

export function propose(deps: Deps, proposerId: string, proposal: DateProposal): Promise<DateView> {
  const {recipientId, clientId, place, counterTo, highlighted = false} = proposal;
  const note = proposal.note || null;
  const startsAt = new Date(proposal.startsAt);
  const id = randomUUID();

  return deps.db.transaction().execute(async tx => {
    const {
      message,
      warning,
      folded = false,
      repeated,
      quiet,
    } = await appendEntry(tx, deps, {
      senderId: proposerId,
      recipientId,
      clientId,
      content: {kind: 'date', dateId: id},
      words: `${place}\n${note ?? ''}`,
      askIfOffensive: proposal.askIfOffensive,
    });
    // Before the start is checked: a late retry must get its answer, not a refusal.
    if (repeated) return loadDate(tx, deps, proposerId, message.dateId ?? id);

    const now = deps.clock.now();
    const {conversationId} = message;
    refuseField('startsAt', startRule(now)(startsAt));
    if (counterTo) {
      const date = await lockDate(tx, proposerId, counterTo);
      if (date.conversationId !== conversationId) throw notFound();
      await applyMove(tx, deps, [date], {action: 'counter', userId: proposerId, now});
    } else if (message.seq > 1) {
      await makeRoom(tx, conversationId, now);
    }
    if (highlighted)
      await spendCoins(tx, deps, {userId: proposerId, clientId, reason: 'highlight_date'});

    await tx
      .insertInto('dates')
      .values({
        id,
        conversationId,
        proposerId,
        recipientId,
        status: 'proposed',
        startsAt,
        place,
        note,
        warning,
        folded,
        highlighted,
        createdAt: now,
      })
      .execute();
    await deps.events.publish(tx, [proposerId, recipientId], dateChanged, {id});
    if (!quiet)
      await notifyOfDate(tx, deps, {
        news: counterTo ? 'countered' : 'proposed',
        dateId: id,
        userId: recipientId,
        aboutId: proposerId,
      });
    return loadDate(tx, deps, proposerId, id);
  });
}

/** A pair has one open proposal, by a unique index, so one that has lapsed is written as such. */
async function makeRoom(tx: Tx, conversationId: string, now: Date): Promise<void> {
  const open = await tx
    .selectFrom('dates')
    .select(['id', 'status', 'startsAt'])
    .where('conversationId', '=', conversationId)
    .where('status', '=', 'proposed')
    .executeTakeFirst();
  if (!open) return;
  const status = statusAt(open, now);
  if (status === 'proposed') throw new Refusal(dateErrors.date_open);
  await tx.updateTable('dates').set({status}).where('id', '=', open.id).execute();
}
