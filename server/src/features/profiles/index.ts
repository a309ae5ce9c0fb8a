export {createProfile} from './createProfile.ts';
export {decideRevision} from './decideRevision.ts';
export {loadOwnProfile} from './ownProfile.ts';
