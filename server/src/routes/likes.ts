import {
  getLikesSummary,
  likeMember,
  listLikes,
  passMember,
  undoLike,
  undoPass,
} from '#contract/likes/endpoints';
import {like, likesPage, pairOf, pass, summariseLikes, undo} from '../features/likes/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listLikes, ({deps, caller, query}) => likesPage(deps, caller.userId, query.cursor)),
  handle(getLikesSummary, ({deps, caller}) => summariseLikes(deps, caller.userId)),
  handle(likeMember, ({deps, caller, params, body}) =>
    deps.db.transaction().execute(tx => like(tx, deps, pairOf(caller, params), body.about)),
  ),
  handle(undoLike, ({deps, caller, params}) =>
    deps.db.transaction().execute(tx => undo(tx, deps, pairOf(caller, params), 'like')),
  ),
  handle(passMember, ({deps, caller, params}) =>
    deps.db.transaction().execute(tx => pass(tx, deps, pairOf(caller, params))),
  ),
  handle(undoPass, ({deps, caller, params}) =>
    deps.db.transaction().execute(tx => undo(tx, deps, pairOf(caller, params), 'pass')),
  ),
];
