import {sql} from 'kysely';
import {warsawDate} from '#contract/common/calendar';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {todayAt} from '../ranking/index.ts';
import {introduce, loadCandidates} from './candidates.ts';
import {pairUp} from './pairUp.ts';
import {planPools, ROUNDS, takePool} from './pools.ts';

const STEPS_PER_JOB = 8;

/**
 * Pairs one pool or plans the next round, and tells whether there was anything to do. All progress
 * is in the database and changes under one lock, so any server can take the next step.
 */
export async function takeStep(tx: Tx, now: Date): Promise<boolean> {
  const today = warsawDate(now);
  const progress = await tx
    .insertInto('introductionProgress')
    .values({day: today, roundsPlanned: 0})
    .onConflict(conflict =>
      conflict.expression(sql`only_row`).doUpdateSet({day: sql`introduction_progress.day`}),
    )
    .returning(['day', 'roundsPlanned'])
    .executeTakeFirstOrThrow();

  // Another server's clock may already be past midnight.
  if (progress.day > today) return false;
  if (progress.day < today) {
    await tx.deleteFrom('introductionPools').execute();
    await tx.updateTable('introductionProgress').set({day: today, roundsPlanned: 0}).execute();
    return true;
  }

  const pool = await takePool(tx);
  if (pool) {
    const candidates = await loadCandidates(tx, pool, now);
    await introduce(tx, await pairUp(candidates, todayAt(now)), now);
    return true;
  }

  if (progress.roundsPlanned >= ROUNDS) return false;
  await planPools(tx, now, progress.roundsPlanned);
  await tx
    .updateTable('introductionProgress')
    .set({roundsPlanned: progress.roundsPlanned + 1})
    .execute();
  return true;
}

export const makeIntroductions: Job = {
  name: 'introductions.make',
  cron: '1 0 * * *',
  options: {retryLimit: 200, retryDelay: 5, retryBackoff: true, retryDelayMax: 300},
  async run({db, clock, queue}) {
    for (let steps = 0; steps < STEPS_PER_JOB; steps++) {
      if (!(await db.transaction().execute(tx => takeStep(tx, clock.now())))) return;
    }
    // Short jobs let a server shut down without waiting for the whole day's work.
    await queue.enqueue(db, makeIntroductions, {});
  },
};

/** Makes up for a midnight at which no server was running. A new installation's day begins now. */
export async function catchUpOnToday({db, clock, queue}: Deps): Promise<void> {
  const progress = await db.selectFrom('introductionProgress').select('day').executeTakeFirst();
  const day = warsawDate(clock.now());
  if (!progress) {
    await db
      .insertInto('introductionProgress')
      .values({day, roundsPlanned: 0})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else if (progress.day < day) await queue.enqueue(db, makeIntroductions, {});
}
