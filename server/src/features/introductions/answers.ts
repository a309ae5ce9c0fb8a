import {sql} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import {
  introductionsChanged,
  type Introduction,
  type IntroductionAnswer,
} from '#contract/introductions/endpoints';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {notificationRequested} from '../signals.ts';
import {loadCurrent, oldestKeptDay, seenBy} from './introductions.ts';

async function announce(tx: Tx, deps: Deps, userId: string, memberId: string): Promise<void> {
  await deps.events.publish(tx, [userId, memberId], introductionsChanged, {});
  await deps.emit(tx, notificationRequested, {
    userId: memberId,
    kind: 'matches',
    key: `introduction:${userId}`,
    text: 'server/introductions:mutualNews',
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
