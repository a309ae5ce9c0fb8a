import {sql} from 'kysely';
import {warsawDate} from '#contract/common/calendar';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {todayAt} from '../ranking/index.ts';
import {pairUp} from './pairUp.ts';
import {loadCandidates, planPools, ROUND_CELL_DEGREES, takePool} from './pools.ts';

const STEPS_PER_JOB = 25;

async function introducePool(tx: Tx, userIds: string[], now: Date): Promise<void> {
  const pairs = pairUp(await loadCandidates(tx, userIds, now), todayAt(now));
  const [firsts, seconds] = [pairs.map(pair => pair[0]), pairs.map(pair => pair[1])];
  // Someone may have left while the pool was being paired.
  await sql`
    insert into introductions (member_a, member_b, day)
    select least(one, other), greatest(one, other), ${warsawDate(now)}
    from unnest(${firsts}::uuid[], ${seconds}::uuid[]) pair (one, other)
    where (select count(*) from profiles where user_id in (one, other)) = 2`.execute(tx);
}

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
    await introducePool(tx, pool, now);
    return true;
  }

  const cellDegrees = ROUND_CELL_DEGREES[progress.roundsPlanned];
  if (cellDegrees === undefined) return false;
  await planPools(tx, now, cellDegrees);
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

/** Makes up for a midnight at which no server was running. */
export async function catchUpOnToday({db, clock, queue}: Deps): Promise<void> {
  const progress = await db.selectFrom('introductionProgress').select('day').executeTakeFirst();
  if (progress && progress.day < warsawDate(clock.now()))
    await queue.enqueue(db, makeIntroductions, {});
}
