import {sql, type RawBuilder} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import {INTRODUCTIONS_PER_DAY} from '#contract/introductions/endpoints';
import {later} from '../../services/clock.ts';
import type {Tx} from '../../services/database/database.ts';
import {isListed, loadListings, withIds} from '../ranking/index.ts';
import type {Candidate} from './pairUp.ts';

/** Members are paired within pools of at most this many, which keeps the whole job linear. */
const POOL_SIZE = 1000;

/** Each round pools those who still have room, over map cells of this many degrees. */
export const ROUND_CELL_DEGREES = [0.5, 2, 360];

const AGE_SHUFFLE_DAYS = 3000;
const AWAY_MS = 30 * DAY_MS;

/** For a query with `users` and `profiles` in scope. */
export function takesPart(now: Date): RawBuilder<boolean> {
  return sql`${isListed} and not incognito and last_active_at > ${later(now, -AWAY_MS)}`;
}

/**
 * Lines members up by map cell and then roughly by age, and cuts the line into pools. The ages are
 * shuffled afresh each day, so that a member meets a different pool.
 */
export async function planPools(tx: Tx, now: Date, cellDegrees: number): Promise<void> {
  const day = warsawDate(now);
  await sql`
    with sated as (
      select member_id from introductions, unnest(array[member_a, member_b]) member_id
      where day = ${day} group by member_id having count(*) >= ${INTRODUCTIONS_PER_DAY}
    ), line as (
      select users.id, row_number() over (order by
        floor((lat + 90) / ${cellDegrees}), floor((lng + 180) / ${cellDegrees}),
        birth_date + abs(hashtext(users.id::text || ${`${day} ${cellDegrees}`}) % ${AGE_SHUFFLE_DAYS})
      ) - 1 as place
      from profiles
      join users on users.id = profiles.user_id
      join profile_revisions on profile_revisions.id = profiles.approved_revision_id
      where ${takesPart(now)}
        and not exists (select from sated where member_id = users.id)
    )
    insert into introduction_pools (number, member_ids)
    select place / ${POOL_SIZE}, array_agg(id) from line group by 1`.execute(tx);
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

interface History {
  id: string;
  lastActiveAt: Date;
  introducedToday: number;
  ruledOut: string[];
}

export async function loadCandidates(tx: Tx, userIds: string[], now: Date): Promise<Candidate[]> {
  const members = await loadListings(tx, sql`${withIds(userIds)} and not incognito`);
  const day = warsawDate(now);
  const {rows} = await sql<History>`
    select id, last_active_at,
      (select count(*) from introductions where member_a = id and day = ${day})
        + (select count(*) from introductions where member_b = id and day = ${day}) as introduced_today,
      array(
        select member_b from introductions where member_a = id union all
        select target_id from blocks where owner_id = id union all
        select target_id from acquaintances where owner_id = id) as ruled_out
    from users where id = any(${userIds})`.execute(tx);
  const histories = new Map(rows.map(row => [row.id, row]));

  return members.map(member => {
    const {lastActiveAt, introducedToday, ruledOut} = histories.get(member.userId)!;
    const idleDays = Math.max(0, now.getTime() - lastActiveAt.getTime()) / DAY_MS;
    return {member, idleDays, introducedToday, ruledOut};
  });
}
