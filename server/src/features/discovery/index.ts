export {discoverFriends, discoverMembers} from './discover.ts';
export {countMembers, searchMembers} from './search.ts';
