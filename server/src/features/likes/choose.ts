import {commonErrors} from '#contract/common/errors';
import {likesChanged} from '#contract/likes/endpoints';
import {likeErrors} from '#contract/likes/errors';
import type {LikeSubject} from '#contract/likes/views';
import {memberErrors} from '#contract/members/errors';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {isInTouch, memberState, requireVisible} from '../members/index.ts';
import {passChanged} from '../signals.ts';
import {lockMembers} from '../users/index.ts';
import {spendLike} from './allowance.ts';
import {announceLike, announceMatch, findChoice, settle, type Pair} from './pair.ts';
import {partFinder, type Pointer} from './parts.ts';

async function lockPair(tx: Tx, {ownerId, targetId}: Pair): Promise<void> {
  if (ownerId === targetId) throw new Refusal(memberErrors.own_profile);
  await lockMembers(tx, ownerId, targetId);
}

/** Whether the member's likes wait for their first approval. Refuses one who may not like at all. */
async function likesAreHeld(tx: Tx, userId: string): Promise<boolean> {
  const own = await tx
    .selectFrom('users')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .select(['status', 'takenDownAt', 'approvedRevisionId'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal(commonErrors.profile_required));
  if (own.status === 'suspended') throw new Refusal(commonErrors.suspended);
  if (own.takenDownAt) throw new Refusal(likeErrors.profile_taken_down);
  return own.approvedRevisionId === null;
}

function ownRow(tx: Tx, {ownerId, targetId}: Pair) {
  return tx.updateTable('choices').where('ownerId', '=', ownerId).where('targetId', '=', targetId);
}

/** Removes the owner's choice. The target hears of it only if they could see it. */
export async function withdraw(tx: Tx, deps: Deps, {ownerId, targetId}: Pair): Promise<void> {
  const gone = await tx
    .deleteFrom('choices')
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .returning(['kind', 'waiting', 'matchedAt'])
    .executeTakeFirst();
  await tx
    .deleteFrom('acquaintances')
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .where('via', '=', 'liked')
    .execute();
  if (gone?.kind === 'pass') await deps.emit(tx, passChanged, {ownerId, targetId, passed: false});
  if (gone?.waiting || gone?.matchedAt) await deps.events.publish(tx, [targetId], likesChanged, {});
}

/** Liking again changes nothing but what the like points at. */
export async function like(
  tx: Tx,
  deps: Deps,
  pair: Pair,
  about?: LikeSubject,
): Promise<{matched: boolean}> {
  const {ownerId, targetId} = pair;
  await lockPair(tx, pair);
  await requireVisible(tx, ownerId, targetId);
  const held = await likesAreHeld(tx, ownerId);
  const pointer: Pointer = {aboutKind: about?.kind ?? null, aboutId: about?.id ?? null};
  if (about && !(await partFinder(tx, deps, targetId))(pointer))
    throw new Refusal(likeErrors.not_on_profile);

  const earlier = await findChoice(tx, pair);
  if (earlier?.kind === 'like') {
    if (about) await ownRow(tx, pair).set(pointer).execute();
    return {matched: earlier.matchedAt !== null};
  }

  const chosenAt = deps.clock.now();
  const theirs = await findChoice(tx, {ownerId: targetId, targetId: ownerId});
  const matched = theirs?.kind === 'like';
  if (!matched) await spendLike(tx, ownerId, targetId, chosenAt);
  await withdraw(tx, deps, pair);
  await tx
    .insertInto('choices')
    .values({ownerId, targetId, kind: 'like', ...pointer, chosenAt, held})
    .execute();
  // The target can see the liker, even in incognito, for as long as the like stands.
  await tx.insertInto('acquaintances').values({ownerId, targetId, via: 'liked'}).execute();
  await settle(tx, deps, pair, matched ? 'matched' : 'liked');
  if (matched) await announceMatch(tx, deps, pair);
  else if (!held && !theirs) await announceLike(tx, deps, pair);
  return {matched};
}

async function replaceWithPass(tx: Tx, deps: Deps, pair: Pair): Promise<void> {
  const {ownerId, targetId} = pair;
  await withdraw(tx, deps, pair);
  await tx
    .insertInto('choices')
    .values({ownerId, targetId, kind: 'pass', chosenAt: deps.clock.now()})
    .execute();
  await settle(tx, deps, pair, 'passed');
  await deps.emit(tx, passChanged, {ownerId, targetId, passed: true});
}

/** Also for someone under review, who can have sent a request. */
export async function pass(tx: Tx, deps: Deps, pair: Pair): Promise<void> {
  await lockPair(tx, pair);
  if (!isInTouch(await memberState(tx, pair.ownerId, pair.targetId)))
    throw new Refusal(commonErrors.unavailable);
  if ((await findChoice(tx, pair))?.kind !== 'pass') await replaceWithPass(tx, deps, pair);
}

/** Leaves a choice of the other kind as it is. */
export async function undo(tx: Tx, deps: Deps, pair: Pair, kind: 'like' | 'pass'): Promise<void> {
  await lockMembers(tx, pair.ownerId, pair.targetId);
  if ((await findChoice(tx, pair))?.kind !== kind) return;
  await withdraw(tx, deps, pair);
  await settle(tx, deps, pair, null);
}

/** With a pass, or else the other's like would be waiting for an answer again. */
export async function unmatch(tx: Tx, deps: Deps, pair: Pair): Promise<void> {
  await lockMembers(tx, pair.ownerId, pair.targetId);
  if ((await findChoice(tx, pair))?.matchedAt) await replaceWithPass(tx, deps, pair);
}
