import {DAY_MS} from '#contract/common/calendar';
import {likeErrors} from '#contract/likes/errors';
import {LIKES_A_DAY} from '#contract/likes/rules';
import {later} from '../../services/clock.ts';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Job} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';

function spentToday(db: Db, ownerId: string, now: Date) {
  return db
    .selectFrom('spentLikes')
    .select(['targetId', 'spentAt'])
    .where('ownerId', '=', ownerId)
    .where('spentAt', '>', later(now, -DAY_MS))
    .orderBy('spentAt', 'desc')
    .limit(LIKES_A_DAY)
    .execute();
}

export async function likesLeft(db: Db, ownerId: string, now: Date): Promise<number> {
  return LIKES_A_DAY - (await spentToday(db, ownerId, now)).length;
}

/** One person costs one like a day, however often it is undone and given again. */
export async function spendLike(
  tx: Tx,
  ownerId: string,
  targetId: string,
  now: Date,
): Promise<void> {
  const spent = await spentToday(tx, ownerId, now);
  if (spent.some(like => like.targetId === targetId)) return;
  const oldest = spent[LIKES_A_DAY - 1];
  if (oldest) throw new Refusal(likeErrors.like_limit, {retryAt: later(oldest.spentAt, DAY_MS)});
  await tx.insertInto('spentLikes').values({ownerId, targetId, spentAt: now}).execute();
}

export const forgetSpentLikes: Job = {
  name: 'likes.forget-spent',
  cron: '30 4 * * *',
  async run({db, clock}) {
    await db.deleteFrom('spentLikes').where('spentAt', '<', later(clock.now(), -DAY_MS)).execute();
  },
};
