import {sql, type RawBuilder} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import type {Tx} from '../../services/database/database.ts';
import {isResting} from '../members/index.ts';
import {isListed, loadListings, withIds} from '../ranking/index.ts';
import type {Candidate, Pair} from './pairUp.ts';

/** For a query with `users` and `profiles` in scope. */
export function takesPart(now: Date): RawBuilder<boolean> {
  return sql`${isListed} and not incognito and not ${isResting(now)}`;
}

interface History {
  place: number;
  lastActiveAt: Date;
  introducedToday: number;
  ruledOut: number[];
}

/** Those of the members who take part. */
export async function loadCandidates(tx: Tx, userIds: string[], now: Date): Promise<Candidate[]> {
  const members = await loadListings(tx, sql`${withIds(userIds)} and ${takesPart(now)}`);
  const day = warsawDate(now);
  // Only ties within the pool leave the database, however long its members' histories are.
  const {rows} = await sql<History>`
    with pool as (
      select id, number::int - 1 as place
      from unnest(${members.map(member => member.userId)}::uuid[]) with ordinality pool (id, number)
    ), ties as (
      select greatest(pool.place, other.place) as place,
        array_agg(least(pool.place, other.place)) as ruled_out
      from pool
      cross join lateral (
        select member_b from introductions where member_a = pool.id union all
        select target_id from choices where owner_id = pool.id union all
        select target_id from blocks where owner_id = pool.id union all
        select target_id from acquaintances where owner_id = pool.id offset 0) tied (id)
      join pool other on other.id = tied.id
      group by 1
    )
    select place, last_active_at, coalesce(ruled_out, '{}') as ruled_out,
      (select count(*) from introductions where member_a = id and day = ${day})
        + (select count(*) from introductions where member_b = id and day = ${day}) as introduced_today
    from pool join users using (id) left join ties using (place)
    order by place`.execute(tx);

  return rows.map(({place, lastActiveAt, introducedToday, ruledOut}) => {
    const idleDays = Math.max(0, now.getTime() - lastActiveAt.getTime()) / DAY_MS;
    return {member: members[place]!, idleDays, introducedToday, ruledOut: new Set(ruledOut)};
  });
}

export async function introduce(
  tx: Tx,
  pairs: Pair[],
  now: Date,
  welcomedAt: Date | null = null,
): Promise<void> {
  const [firsts, seconds] = [pairs.map(pair => pair[0]), pairs.map(pair => pair[1])];
  // Someone may have left while the pairs were being chosen.
  await sql`
    insert into introductions (member_a, member_b, day, welcomed_at)
    select least(one, other), greatest(one, other), ${warsawDate(now)}, ${welcomedAt}
    from unnest(${firsts}::uuid[], ${seconds}::uuid[]) pair (one, other)
    where (select count(*) from profiles where user_id in (one, other)) = 2`.execute(tx);
}
