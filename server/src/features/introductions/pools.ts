import {sql} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import {INTRODUCTIONS_PER_DAY} from '#contract/introductions/endpoints';
import type {Tx} from '../../services/database/database.ts';
import {takesPart} from './candidates.ts';

/** Members are paired within pools of at most this many, which keeps the whole job linear. */
const POOL_SIZE = 10_000;

/** Each round pools those who still have room. They are fewer, so a pool reaches farther. */
export const ROUNDS = 3;

const AGE_SHUFFLE_DAYS = 3000;
/** The length of a degree of longitude in Poland, in degrees of latitude. */
const NARROWING = 0.6;

/**
 * Cuts the map into strips and each strip into pools of equal size; a town too large for one is cut
 * roughly by age. The strips turn with every day and round, so no border parts neighbours for long.
 */
export async function planPools(tx: Tx, now: Date, round: number): Promise<void> {
  const day = warsawDate(now);
  const angle = Date.parse(day) / DAY_MS + round;
  const towards = (radians: number) =>
    sql`lat * ${Math.cos(radians)} + lng * ${Math.sin(radians) * NARROWING}`;
  await sql`
    with sated as (
      select member_id from introductions, unnest(array[member_a, member_b]) member_id
      where day = ${day} group by member_id having count(*) >= ${INTRODUCTIONS_PER_DAY}
    ), waiting as (
      select users.id, ${towards(angle)} as across, ${towards(angle + Math.PI / 2)} as along,
        birth_date + abs(hashtext(users.id::text || ${`${day} ${round}`}) % ${AGE_SHUFFLE_DAYS}) as born
      from profiles
      join users on users.id = profiles.user_id
      join profile_revisions on profile_revisions.id = profiles.approved_revision_id
      where ${takesPart(now)}
        and not exists (select from sated where member_id = users.id)
    ), plan as (
      select strips::int, ceil(pools / strips)::int as pools_in_strip
      from (select greatest(1, count(*)::float8 / ${POOL_SIZE}) as pools from waiting) needed,
        round(sqrt(pools)) strips
    ), in_strips as (
      select *, ntile(strips) over (order by across, born) as strip from waiting, plan
    ), in_pools as (
      select id, strip * pools_in_strip
        + ntile(pools_in_strip) over (partition by strip order by along, born) as number
      from in_strips
    )
    insert into introduction_pools (number, member_ids)
    select number, array_agg(id) from in_pools group by number`.execute(tx);
}

/** Removes a pool from those that are left, and returns its members. */
export async function takePool(tx: Tx): Promise<string[] | undefined> {
  const pool = await tx
    .deleteFrom('introductionPools')
    .where(
      'number',
      '=',
      tx.selectFrom('introductionPools').select('number').orderBy('number').limit(1),
    )
    .returning('memberIds')
    .executeTakeFirst();
  return pool?.memberIds;
}
