export {Discover} from './discover/Discover';
export {FindFriends} from './discover/FindFriends';
export {RankingUpdates} from './discover/rankings';
export {SavedSearches} from './search/SavedSearches';
export {Search} from './search/Search';
export {useFilterWording} from './search/wording';
export {Answered} from './discover/Answered';
export {PausedBanner} from './discover/PausedBanner';
export type {FeaturedCard} from './discover/MemberList';
