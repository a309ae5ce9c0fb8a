export {
  addSavedSearch,
  loadSavedSearches,
  removeSavedSearch,
  updateSavedSearch,
} from './savedSearches.ts';
