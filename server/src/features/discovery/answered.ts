import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import {ANSWERED_COUNTED, CARDS_PER_PAGE} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {choiceOf, loadCards, loadViewer, stateOf} from '../members/index.ts';

interface Answer {
  targetId: string;
  /** Null for someone who was only written to. */
  chosenAt: string | null;
}

const TOP: Answer = {chosenAt: 'infinity', targetId: 'f'.repeat(32)};

/** Those still in sight, so that the count and the list agree. */
async function answersAfter(db: Db, userId: string, after: Answer, limit: number) {
  const target = sql<string>`answer.target_id`;
  const inSight = sql`${stateOf(userId, target)} = 'visible'`;
  const {rows} = await sql<Answer>`
    select target_id, to_json(chosen_at) as chosen_at from (
      (select target_id, chosen_at from choices answer
        where owner_id = ${userId} and ${after.chosenAt !== null} and ${inSight}
          and isfinite(chosen_at) -- as the index of choices by time requires
          and (chosen_at, target_id) < (${after.chosenAt ?? TOP.chosenAt}, ${after.targetId})
        order by chosen_at desc, target_id desc limit ${limit})
      union all
      (select target_id, null from acquaintances answer
        where owner_id = ${userId} and via = 'wrote'
          and target_id < ${after.chosenAt === null ? after.targetId : TOP.targetId}
          and ${choiceOf(userId, target)} is null and ${inSight}
        order by target_id desc limit ${limit})
    ) answers
    order by answers.chosen_at desc nulls last, target_id desc limit ${limit}`.execute(db);
  return rows;
}

export async function answeredPage(
  deps: Deps,
  userId: string,
  cursor: string | undefined,
): Promise<Page<MemberCard>> {
  const key = `answered ${userId}`;
  const after = readCursor<Answer>(deps.signer, key, cursor) ?? TOP;
  const [viewer, answers] = await Promise.all([
    loadViewer(deps.db, userId),
    answersAfter(deps.db, userId, after, CARDS_PER_PAGE + 1),
  ]);
  const {items, nextCursor} = toPage(deps.signer, key, answers, CARDS_PER_PAGE, last => last);
  const ids = items.map(answer => answer.targetId);
  return {items: await loadCards(deps.db, deps, viewer, ids), nextCursor};
}

export async function answeredCount(db: Db, userId: string): Promise<number> {
  return (await answersAfter(db, userId, TOP, ANSWERED_COUNTED + 1)).length;
}
