import {sql} from 'kysely';
import {choiceChanged, likesChanged} from '#contract/likes/endpoints';
import type {Choice} from '#contract/members/views';
import type {Db, Tx} from '../../services/database/database.ts';
import {eitherWay} from '../../services/database/eitherWay.ts';
import type {Deps} from '../../services/deps.ts';
import {matchMade, notificationRequested} from '../signals.ts';

const OWNER_AND_TARGET = ['ownerId', 'targetId'] as const;

export interface Pair {
  ownerId: string;
  targetId: string;
}

export function findChoice(db: Db, {ownerId, targetId}: Pair) {
  return db
    .selectFrom('choices')
    .select(['kind', 'waiting', 'matchedAt'])
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
}

/** Tells the owner's devices, and works out what follows from both choices: a like that waits, or a match. */
export async function settle(
  tx: Tx,
  {clock, events}: Deps,
  {ownerId, targetId}: Pair,
  choice: Choice | null,
): Promise<void> {
  await events.publish(tx, [ownerId], choiceChanged, {userId: targetId, choice});
  const reply = sql`(select reply.kind from choices reply
    where reply.owner_id = choices.target_id and reply.target_id = choices.owner_id)`;
  await tx
    .updateTable('choices')
    .set({
      waiting: sql`not held and ${reply} is null`,
      matchedAt: sql`case when ${reply} = 'like' then coalesce(matched_at, ${clock.now()}) end`,
      talking: sql`exists (select from conversation_sides
        where user_id = ${ownerId} and partner_id = ${targetId})`,
    })
    .where(eitherWay(OWNER_AND_TARGET, ownerId, targetId))
    .where('kind', '=', 'like')
    .execute();
}

export async function announceLike(tx: Tx, deps: Deps, {ownerId, targetId}: Pair): Promise<void> {
  await deps.events.publish(tx, [targetId], likesChanged, {});
  await deps.emit(tx, notificationRequested, {
    userId: targetId,
    kind: 'likes',
    key: `like:${ownerId}`,
    text: 'server/likes:like',
    aboutId: ownerId,
    link: '/likes',
  });
}

/** The owner has just liked back and is looking at the result, so only the target gets a push. */
export async function announceMatch(tx: Tx, deps: Deps, {ownerId, targetId}: Pair): Promise<void> {
  await deps.emit(tx, matchMade, {userIds: [ownerId, targetId]});
  await deps.events.publish(tx, [targetId], likesChanged, {});
  await deps.emit(tx, notificationRequested, {
    userId: targetId,
    kind: 'newMatches',
    key: `match:${ownerId}`,
    text: 'server/likes:match',
    aboutId: ownerId,
    link: `/matches/${ownerId}`,
  });
}

export function pairOf(owner: {userId: string}, target: {userId: string}): Pair {
  return {ownerId: owner.userId, targetId: target.userId};
}
