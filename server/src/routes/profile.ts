import {submitProfile, updateProfile, withdrawConsent} from '#contract/profile/endpoints';
import {createProfile, editProfile, eraseConsentedData} from '../features/profile/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(submitProfile, ({deps, caller, body}) => createProfile(deps, caller.userId, body)),
  handle(updateProfile, ({deps, caller, body}) => editProfile(deps, caller.userId, body)),
  handle(withdrawConsent, ({deps, caller}) => eraseConsentedData(deps, caller.userId)),
];
