import type * as z from 'zod';
import {needsConsent, optionsOf, type QuestionId} from '#contract/questions/catalogue';
import type {setAnswer} from '#contract/questions/endpoints';
import type {OwnAnswer} from '#contract/questions/views';
import type {Db} from '../../services/database/database.ts';
import {invalidField} from '../../services/refusal.ts';
import {requireConsent} from '../profile/index.ts';
import {lockMembers} from '../users/index.ts';

export function loadAnswers(db: Db, userId: string): Promise<OwnAnswer[]> {
  return db
    .selectFrom('questionAnswers')
    .select(['questionId', 'answer', 'accepted', 'importance'])
    .where('userId', '=', userId)
    .orderBy('questionId')
    .execute();
}

export async function saveAnswer(
  db: Db,
  userId: string,
  questionId: QuestionId,
  given: z.infer<typeof setAnswer.body>,
): Promise<OwnAnswer> {
  const options = optionsOf(questionId);
  function known(field: string, id: string) {
    const option = options.find(candidate => candidate === id);
    if (!option) throw invalidField(field, 'questions:unknownOption');
    return option;
  }
  const answer = known('answer', given.answer);
  const accepted = new Set([answer, ...given.accepted.map(id => known('accepted', id))]);
  const stance = {
    answer,
    accepted: options.filter(option => accepted.has(option)),
    importance: given.importance,
  };

  await db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    if (needsConsent(questionId)) await requireConsent(tx, userId);
    await tx
      .insertInto('questionAnswers')
      .values({userId, questionId, ...stance})
      .onConflict(conflict => conflict.columns(['userId', 'questionId']).doUpdateSet(stance))
      .execute();
  });
  return {questionId, ...stance};
}

export async function eraseAnswers(db: Db, userId: string, ids: QuestionId[]): Promise<void> {
  await db
    .deleteFrom('questionAnswers')
    .where('userId', '=', userId)
    .where('questionId', 'in', ids)
    .execute();
}
