import {optionsOf, QUESTION_IDS, topicOf} from '#contract/questions/catalogue';
import {
  compareAnswers,
  eraseAnswer,
  listAnswers,
  listQuestions,
  setAnswer,
} from '#contract/questions/endpoints';
import {answerForTwo, listQuestionsForTwo} from '#contract/questions/forTwo';
import {
  eraseAnswers,
  loadAnswers,
  loadComparison,
  giveAnswerForTwo,
  loadQuestionsForTwo,
  saveAnswer,
} from '../features/questions/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listQuestions, () => ({
    items: QUESTION_IDS.map(id => ({id, topic: topicOf(id), options: [...optionsOf(id)]})),
    nextCursor: null,
  })),
  handle(listAnswers, async ({deps, caller}) => ({
    items: await loadAnswers(deps.db, caller.userId),
    nextCursor: null,
  })),
  handle(setAnswer, ({deps, caller, params, body}) =>
    saveAnswer(deps.db, caller.userId, params.questionId, body),
  ),
  handle(eraseAnswer, ({deps, caller, params}) =>
    eraseAnswers(deps.db, caller.userId, [params.questionId]),
  ),
  handle(compareAnswers, ({deps, caller, params}) =>
    loadComparison(deps, caller.userId, params.userId),
  ),
  handle(answerForTwo, ({deps, caller, body}) => giveAnswerForTwo(deps, caller.userId, body)),
  handle(listQuestionsForTwo, async ({deps, caller, params}) => ({
    items: await loadQuestionsForTwo(deps.db, caller.userId, params.userId),
    nextCursor: null,
  })),
];
