import {sql} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {
  introductionsChanged,
  type Introduction,
  type IntroductionAnswer,
} from '#contract/introductions/endpoints';
import {later} from '../../services/clock.ts';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../accounts/index.ts';
import {loadCards, loadViewer} from '../members/index.ts';
import {isListed} from '../ranking/index.ts';
import {notificationRequested} from '../signals.ts';

/** How long mutual interest stays on show. After that both answers are forgotten. */
const ANSWERS_KEPT_MS = 7 * DAY_MS;

const MUTUAL_NEWS = {
  en: 'You and {name} are both interested.',
  pl: 'Ty i {name} chcecie się poznać.',
};

function oldestKeptDay(now: Date): string {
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
async function loadCurrent(db: Db, deps: Deps, userId: string): Promise<Introduction[]> {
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

async function announce(tx: Tx, deps: Deps, userId: string, memberId: string): Promise<void> {
  await deps.events.publish(tx, [userId, memberId], introductionsChanged, {});
  await deps.emit(tx, notificationRequested, {
    userId: memberId,
    kind: 'matches',
    key: `introduction:${userId}`,
    text: MUTUAL_NEWS,
    aboutId: userId,
    link: '/discover',
  });
}

/** An answer can be changed during the day, until it has been revealed as mutual. */
export function recordAnswer(
  deps: Deps,
  userId: string,
  memberId: string,
  answer: IntroductionAnswer,
): Promise<Introduction> {
  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId, memberId);
    const current = await loadCurrent(tx, deps, userId);
    const introduction = current.find(({member}) => member.userId === memberId);
    if (!introduction) {
      await seenBy(tx, userId)
        .select('day')
        .where('memberId', '=', memberId)
        .executeTakeFirstOrThrow(notFound);
      throw new Refusal(commonErrors.unavailable);
    }
    if (introduction.mutual) return introduction;

    const isFirst = userId < memberId;
    const {answerA, answerB} = await tx
      .updateTable('introductions')
      .set(isFirst ? 'answerA' : 'answerB', answer)
      .where('memberA', '=', isFirst ? userId : memberId)
      .where('memberB', '=', isFirst ? memberId : userId)
      .returning(['answerA', 'answerB'])
      .executeTakeFirstOrThrow();
    const mutual = answerA === 'interested' && answerB === 'interested';
    if (mutual) await announce(tx, deps, userId, memberId);
    return {...introduction, answer, mutual};
  });
}

export const forgetAnswers: Job = {
  name: 'introductions.forget-answers',
  cron: '40 3 * * *',
  async run({db, clock}) {
    await db
      .updateTable('introductions')
      .set({answerA: null, answerB: null})
      .where('day', '<', oldestKeptDay(clock.now()))
      .where(sql<boolean>`(answer_a is not null or answer_b is not null)`)
      .execute();
  },
};
