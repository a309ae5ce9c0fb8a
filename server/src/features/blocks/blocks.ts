import {conversationChanged} from '#contract/chat/events';
import type {Page} from '#contract/common/endpoint';
import type {BlockedMember} from '#contract/blocks/endpoints';
import {memberErrors} from '#contract/members/errors';
import type {Db} from '../../services/database/database.ts';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {hasBlocked, presentMemberRef, seenMember} from '../members/index.ts';
import {memberBlocked} from '../signals.ts';

/** Works on anyone, visible or not: being blocked first must not prevent blocking back. */
export async function block(deps: Deps, ownerId: string, targetId: string): Promise<void> {
  if (ownerId === targetId) throw new Refusal(memberErrors.own_profile);
  await deps.db.transaction().execute(async tx => {
    // A proposal or friend request in flight lands before this and is undone, or sees the block.
    await lockMembers(tx, ownerId, targetId);
    const target = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', targetId)
      .executeTakeFirst();
    if (!target) throw notFound();

    const added = await tx
      .insertInto('blocks')
      .values({ownerId, targetId, createdAt: deps.clock.now()})
      .onConflict(conflict => conflict.doNothing())
      .returning('targetId')
      .executeTakeFirst();
    if (added) await deps.emit(tx, memberBlocked, {ownerId, targetId});
  });
}

function conversationOf(
  db: Db,
  userId: string,
  partnerId: string,
): Promise<{id: string} | undefined> {
  return db
    .selectFrom('conversationSides')
    .select('id')
    .where('userId', '=', userId)
    .where('partnerId', '=', partnerId)
    .executeTakeFirst();
}

export async function unblock(
  {db, events}: Deps,
  ownerId: string,
  targetId: string,
): Promise<void> {
  const {numDeletedRows} = await db
    .deleteFrom('blocks')
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .executeTakeFirstOrThrow();
  await events.publish(db, [ownerId], conversationChanged, {partnerId: targetId});
  if (numDeletedRows > 0n && (await conversationOf(db, targetId, ownerId)))
    await events.publish(db, [targetId], conversationChanged, {partnerId: ownerId});
}

/** A block hides the conversation from its owner, who still needs its id to report it. */
export async function blockStatus(
  {db}: Deps,
  ownerId: string,
  targetId: string,
): Promise<{blocked: boolean; conversationId?: string}> {
  const {blocked} = await db
    .selectNoFrom(hasBlocked(ownerId, targetId).as('blocked'))
    .executeTakeFirstOrThrow();
  if (!blocked) return {blocked};
  const conversation = await conversationOf(db, ownerId, targetId);
  return {blocked, conversationId: conversation?.id};
}

export async function blockedMembers(
  deps: Deps,
  ownerId: string,
  cursor?: string,
): Promise<Page<BlockedMember>> {
  const {items, nextCursor} = await pageByTime(
    deps,
    {list: `blocks ${ownerId}`, cursor},
    deps.db
      .selectFrom('blocks as listed')
      .select(['targetId as id', 'createdAt as at'])
      .select(({ref}) =>
        seenMember(ownerId, ref('listed.targetId'), {despiteOwnBlock: true}).as('seen'),
      )
      .where('ownerId', '=', ownerId),
  );
  return {
    items: items.map(({id, at, seen}) => ({
      member: presentMemberRef(deps, id, seen),
      blockedAt: at.toISOString(),
    })),
    nextCursor,
  };
}
