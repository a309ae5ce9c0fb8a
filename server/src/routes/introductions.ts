import {answerIntroduction, listIntroductions} from '#contract/introductions/endpoints';
import {loadIntroductions, recordAnswer} from '../features/introductions/index.ts';
import {handle} from '../services/http/route.ts';
import {onePage} from '../services/paging.ts';

export const routes = [
  handle(listIntroductions, async ({deps, caller}) =>
    onePage(await loadIntroductions(deps, caller.userId)),
  ),
  handle(answerIntroduction, ({deps, caller, params, body}) =>
    recordAnswer(deps, caller.userId, params.userId, body.answer),
  ),
];
