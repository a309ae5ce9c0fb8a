export {Discover} from './discover/Discover';
export {FindFriends} from './discover/FindFriends';
export {RankingUpdates} from './discover/rankings';
export {SavedSearches} from './search/SavedSearches';
export {Search} from './search/Search';
export {useFilterWording} from './search/wording';
