export {Discover} from './Discover';
export {DistanceSlider, USUAL_DISTANCE_KM} from './DistanceSlider';
export {FindFriends} from './FindFriends';
export {MemberList} from './MemberList';
export {RANKINGS, RankingUpdates} from './rankings';
