import {conversationChanged} from '#contract/chat/events';
import {commonErrors} from '#contract/common/errors';
import {requestErrors} from '#contract/requests/errors';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {undo} from '../likes/index.ts';
import {lockConversation} from './lockConversation.ts';
import {canBeReached, pairOf, sideOf} from './pair.ts';

/** Ends the request between two locked members, if there is one. What was read now shows as read. */
export async function openRequest(tx: Tx, deps: Deps, one: string, other: string): Promise<void> {
  const request = await tx
    .selectFrom('conversationSides')
    .select(['id', 'userId', 'partnerId', 'readSeq'])
    .where(eb =>
      eb.or([eb.and({userId: one, partnerId: other}), eb.and({userId: other, partnerId: one})]),
    )
    .whereRef('requestedOf', '=', 'userId')
    .executeTakeFirst();
  if (!request) return;

  const {id, userId, partnerId, readSeq} = request;
  await tx
    .updateTable('conversations')
    .set('requestedOf', null)
    .set(`archived${sideOf(userId, partnerId)}`, false)
    .where('id', '=', id)
    .execute();
  await tx
    .updateTable('messages')
    .set({readAt: deps.clock.now()})
    .where('conversationId', '=', id)
    .where('seq', '<=', readSeq)
    .where('senderId', '=', partnerId)
    .execute();
  await deps.events.publishEach(tx, conversationChanged, [
    {to: [userId], data: {partnerId}},
    {to: [partnerId], data: {partnerId: userId}},
  ]);
}

/** The recipient's own yes, which takes back an earlier "No, thank you". */
export async function welcome(tx: Tx, deps: Deps, userId: string, senderId: string): Promise<void> {
  await openRequest(tx, deps, userId, senderId);
  await undo(tx, deps, {ownerId: userId, targetId: senderId}, 'pass');
}

export function acceptRequest(deps: Deps, userId: string, id: string): Promise<void> {
  return deps.db.transaction().execute(async tx => {
    const {requestedOf, partner, partnerId} = await lockConversation(tx, userId, id);
    if (requestedOf === null) return;
    if (requestedOf !== userId) throw new Refusal(requestErrors.own_request);
    if (!canBeReached(partner, true)) throw new Refusal(commonErrors.unavailable);
    await welcome(tx, deps, userId, partnerId);
  });
}

/** A pass puts the other member's request in the archive, and undoing it brings that back. */
export async function followPass(
  tx: Tx,
  {events}: Deps,
  {ownerId, targetId, passed}: {ownerId: string; targetId: string; passed: boolean},
): Promise<void> {
  const moved = await tx
    .updateTable('conversations')
    .set(`archived${sideOf(ownerId, targetId)}`, passed)
    .where(eb => eb.and({...pairOf(ownerId, targetId), requestedOf: ownerId}))
    .returning('id')
    .executeTakeFirst();
  if (moved) await events.publish(tx, [ownerId], conversationChanged, {partnerId: targetId});
}
