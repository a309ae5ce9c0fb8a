export {SavedSearches} from './SavedSearches';
export {Search} from './Search';
export {useFilterWording} from './wording';
