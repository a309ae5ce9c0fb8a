import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  needsConsent,
  QUESTION_IDS,
  questionsOn,
  topicOf,
  type QuestionId,
} from '#contract/questions/catalogue';
import type {OwnAnswer} from '#contract/questions/views';
import {addSlice} from '../../services/store';

const ROUND_SIZE = 5;

/** Oldest first. */
export const skipped = addSlice(
  createSlice({
    name: 'skippedQuestions',
    initialState: [] as QuestionId[],
    reducers: {
      added: (ids, {payload: id}: PayloadAction<QuestionId>) => [
        ...ids.filter(other => other !== id),
        id,
      ],
    },
  }),
  {lifetime: 'account'},
);

export function answerTo(id: QuestionId, answers: OwnAnswer[]): OwnAnswer | undefined {
  return answers.find(({questionId}) => questionId === id);
}

export function unanswered(answers: OwnAnswer[], hasConsent: boolean): QuestionId[] {
  return QUESTION_IDS.filter(id => !answerTo(id, answers) && (hasConsent || !needsConsent(id)));
}

const placeInTopic = (id: QuestionId) => questionsOn(topicOf(id)).indexOf(id);

/** The next few: one from each topic in turn, and what was skipped only after all the rest. */
export function nextRound(open: QuestionId[]): QuestionId[] {
  const skips = skipped.get();
  return [...open]
    .sort((a, b) => skips.indexOf(a) - skips.indexOf(b) || placeInTopic(a) - placeInTopic(b))
    .slice(0, ROUND_SIZE);
}
