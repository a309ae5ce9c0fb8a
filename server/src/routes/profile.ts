import {submitProfile} from '#contract/profile/endpoints';
import {createProfile} from '../features/profiles/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(submitProfile, ({deps, caller, body}) => createProfile(deps, caller.userId, body)),
];
