export {discoverCriteria, friendCriteria, searchCriteria, todayAt} from './criteria.ts';
export {isListed, loadListings, viewerJson, withIds} from './listings.ts';
export {liveIndex} from './liveIndex.ts';
export type {Position} from './memory/leaders.ts';
export {MemberIndex} from './memory/memberIndex.ts';
export {count, isBoosted, rank, type Viewer} from './memory/queries.ts';
export type {Listing} from './memory/rows.ts';
export type {Criteria} from './memory/sieve.ts';
export {forEachFittingPair} from './pairs.ts';
