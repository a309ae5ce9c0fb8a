import {endMatch, getMatch, listMatches, markMatchSeen} from '#contract/matches/endpoints';
import {pairOf, unmatch} from '../features/likes/index.ts';
import {findMatch, markCelebrated, matchesPage} from '../features/matches/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listMatches, ({deps, caller, query}) => matchesPage(deps, caller.userId, query)),
  handle(getMatch, async ({deps, caller, params}) => ({
    match: await findMatch(deps, caller.userId, params.userId),
  })),
  handle(markMatchSeen, ({deps, caller, params}) =>
    markCelebrated(deps, caller.userId, params.userId),
  ),
  handle(endMatch, ({deps, caller, params}) =>
    deps.db.transaction().execute(tx => unmatch(tx, deps, pairOf(caller, params))),
  ),
];
