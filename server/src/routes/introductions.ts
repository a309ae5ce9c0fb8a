import {listIntroductions} from '#contract/introductions/endpoints';
import {loadIntroductions} from '../features/introductions/index.ts';
import {handle} from '../services/http/route.ts';
import {onePage} from '../services/paging.ts';

export const routes = [
  handle(listIntroductions, async ({deps, caller, query}) =>
    onePage(await loadIntroductions(deps, caller.userId, query.timeZone)),
  ),
];
