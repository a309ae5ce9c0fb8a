import {getMe} from '#contract/account/me';
import {updateProfile, type ProfileChanges} from '#contract/profile/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import {call, updateQueries, type Result} from '../../services/http';

/** Shows the server's answer on every screen, without waiting for another request. */
export function adoptProfile(result: Result<OwnProfile>): Result<OwnProfile> {
  const profile = result.data;
  if (profile) updateQueries(getMe, me => ({...me, profile}));
  return result;
}

export async function saveProfile(changes: ProfileChanges): Promise<Result<OwnProfile>> {
  return adoptProfile(await call(updateProfile, {body: changes}));
}
