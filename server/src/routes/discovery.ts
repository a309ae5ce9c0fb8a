import {
  countAnswered,
  countSearch,
  discover,
  findFriends,
  listAnswered,
  search,
} from '#contract/discovery/endpoints';
import {
  changeSavedSearch,
  deleteSavedSearch,
  listNewcomers,
  listSavedSearches,
  saveSearch,
} from '#contract/discovery/savedSearches';
import {
  addSavedSearch,
  answeredCount,
  answeredPage,
  countMembers,
  discoverFriends,
  discoverMembers,
  loadSavedSearches,
  newcomersTo,
  removeSavedSearch,
  searchMembers,
  updateSavedSearch,
} from '../features/discovery/index.ts';
import {handle} from '../services/http/route.ts';
import {onePage} from '../services/paging.ts';

export const routes = [
  handle(discover, ({deps, caller, query}) => discoverMembers(deps, caller.userId, query)),
  handle(listAnswered, ({deps, caller, query}) => answeredPage(deps, caller.userId, query.cursor)),
  handle(countAnswered, async ({deps, caller}) => ({
    count: await answeredCount(deps.db, caller.userId),
  })),
  handle(findFriends, ({deps, caller, query}) =>
    discoverFriends(deps, caller.userId, query.cursor),
  ),
  handle(search, ({deps, caller, query, body}) =>
    searchMembers(deps, caller.userId, {...query, ...body}),
  ),
  handle(countSearch, ({deps, caller, body}) => countMembers(deps, caller.userId, body)),

  handle(listSavedSearches, async ({deps, caller}) =>
    onePage(await loadSavedSearches(deps.db, caller.userId)),
  ),
  handle(listNewcomers, async ({deps, caller, params}) =>
    onePage(await newcomersTo(deps, caller.userId, params.id)),
  ),
  handle(saveSearch, ({deps, caller, body}) => addSavedSearch(deps, caller.userId, body)),
  handle(changeSavedSearch, ({deps, caller, params, body}) =>
    updateSavedSearch(deps, caller.userId, params.id, body),
  ),
  handle(deleteSavedSearch, ({deps, caller, params}) =>
    removeSavedSearch(deps.db, caller.userId, params.id),
  ),
];
