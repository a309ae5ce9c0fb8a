import {sql} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import type {Introduction} from '#contract/introductions/endpoints';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {loadCards, loadViewer} from '../members/index.ts';
import {isListed} from '../ranking/index.ts';

/** How long mutual interest stays on show. After that both answers are forgotten. */
const ANSWERS_KEPT_MS = 7 * DAY_MS;

export function oldestKeptDay(now: Date): string {
  return warsawDate(later(now, -ANSWERS_KEPT_MS));
}

/** Introductions as one member knows them: nothing of the other's answer but `mutual`. */
export function seenBy(db: Db, userId: string) {
  const side = (own: 'A' | 'B', other: 'A' | 'B') =>
    db
      .selectFrom('introductions')
      .select([`member${other} as memberId`, `answer${own} as answer`, 'day'])
      .select(
        sql<boolean>`(answer_a = 'interested' and answer_b = 'interested') is true`.as('mutual'),
      )
      .where(`member${own}`, '=', userId);
  return db.selectFrom(side('A', 'B').unionAll(side('B', 'A')).as('own'));
}

/** Today's and the recent mutual ones, those first and then by score. */
export async function loadCurrent(db: Db, deps: Deps, userId: string): Promise<Introduction[]> {
  const now = deps.clock.now();
  const rows = await seenBy(db, userId)
    .innerJoin('users', 'users.id', 'own.memberId')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .select(['memberId', 'answer', 'mutual'])
    .where('day', '>=', oldestKeptDay(now))
    .where(sql<boolean>`(mutual or day = ${warsawDate(now)})`)
    .where(isListed)
    .orderBy('memberId')
    .execute();
  if (rows.length === 0) return [];

  const memberIds = rows.map(row => row.memberId);
  const cards = await loadCards(db, deps, await loadViewer(db, userId), memberIds);
  return cards
    .map(member => {
      const {answer, mutual} = rows[memberIds.indexOf(member.userId)]!;
      return {member, answer, mutual};
    })
    .sort((a, b) => Number(b.mutual) - Number(a.mutual) || b.member.score - a.member.score);
}

export async function loadIntroductions(deps: Deps, userId: string): Promise<Introduction[]> {
  const current = await loadCurrent(deps.db, deps, userId);
  return current.filter(introduction => introduction.answer !== 'not_for_me');
}
