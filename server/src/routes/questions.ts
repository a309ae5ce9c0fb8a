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
import {onePage} from '../services/paging.ts';

export const routes = [
  handle(listQuestions, () =>
    onePage(QUESTION_IDS.map(id => ({id, topic: topicOf(id), options: [...optionsOf(id)]}))),
  ),
  handle(listAnswers, async ({deps, caller}) => onePage(await loadAnswers(deps.db, caller.userId))),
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
  handle(listQuestionsForTwo, async ({deps, caller, params}) =>
    onePage(await loadQuestionsForTwo(deps.db, caller.userId, params.userId)),
  ),
];
