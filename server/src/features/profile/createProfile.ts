import {meChanged} from '#contract/account/me';
import {NO_ANSWERS} from '#contract/profile/content';
import {profileErrors, type ProfileSubmission} from '#contract/profile/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {arrangePhotos} from '../photos/index.ts';
import {photosChanged, profileSubmitted, revisionSubmitted} from '../signals.ts';
import {findProfile, loadOwnProfile, required} from './ownProfile.ts';
import {addRevision, editedContent} from './revisions.ts';

export function createProfile(
  deps: Deps,
  userId: string,
  submission: ProfileSubmission,
): Promise<OwnProfile> {
  const {seekingGender, ageMin, ageMax, photoIds, goal} = submission;
  const content = editedContent(
    {...NO_ANSWERS, bio: null, prompts: [], ...submission},
    submission,
    photoIds,
  );
  const now = deps.clock.now();

  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    if (await findProfile(tx, userId)) throw new Refusal(profileErrors.profile_exists);

    const revisionId = await addRevision(tx, deps, userId, content);
    await arrangePhotos(tx, deps, userId, photoIds);
    await tx
      .insertInto('profiles')
      .values({
        userId,
        seekingGender,
        ageMin,
        ageMax,
        maxDistanceKm: submission.maxDistanceKm,
        ownCountryOnly: submission.ownCountryOnly,
        latestRevisionId: revisionId,
        openToFriendship: goal === 'friendship',
        consentedAt: now,
        createdAt: now,
      })
      .execute();

    await deps.emit(tx, profileSubmitted, {userId});
    await deps.emit(tx, photosChanged, {userId});
    await deps.emit(tx, revisionSubmitted, {userId, revisionId});
    await deps.events.publish(tx, [userId], meChanged, {});
    return required(await loadOwnProfile(tx, deps, userId));
  });
}
