import {getMe} from '#contract/account/me';
import {changedFields, withUnreviewed} from '#contract/profile/content';
import {updateProfile, type ProfileChanges} from '#contract/profile/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import {useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call, updateQueries, type Result} from '../../services/http';
import {say} from '../../services/i18n';
import {wouldDropUnknown} from '../../services/updates';

/** Shows the server's answer on every screen, without waiting for another request. */
export function adoptProfile(result: Result<OwnProfile>): Result<OwnProfile> {
  const profile = result.data;
  if (profile) updateQueries(getMe, me => ({...me, profile}));
  return result;
}

export async function saveProfile(changes: ProfileChanges): Promise<Result<OwnProfile>> {
  if (wouldDropUnknown(getMe.response, changes))
    return {error: {status: 0, code: 'not_understood', message: say('updates:toChange')}};
  return adoptProfile(await call(updateProfile, {body: changes}));
}

function wentForReview(before: OwnProfile, after: OwnProfile): boolean {
  if (after.reviewStatus !== 'pending_review') return false;
  return (
    before.reviewStatus !== 'pending_review' ||
    changedFields(withUnreviewed(before, after), after).length > 0 ||
    after.photos.some(photo => !before.photos.some(({id}) => id === photo.id))
  );
}

/** Returns what tells the member all that a save did. */
export function useSavedToast(): (before: OwnProfile, after: OwnProfile) => void {
  const t = useTexts('profileEditing');
  const toast = useToast();
  return (before, after) => {
    const saved = t(wentForReview(before, after) ? 'savedForReview' : 'saved');
    toast(before.verified && !after.verified ? `${saved} ${t('badgeGone')}` : saved);
  };
}
