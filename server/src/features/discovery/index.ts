export {discoverFriends, discoverMembers} from './discover.ts';
export {countMembers, searchMembers} from './search.ts';
export {newcomersTo} from './savedSearches/newcomers.ts';
export {
  addSavedSearch,
  loadSavedSearches,
  removeSavedSearch,
  updateSavedSearch,
} from './savedSearches/savedSearches.ts';
export {answeredCount, answeredPage} from './answered.ts';
