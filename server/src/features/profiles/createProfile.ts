import {profileErrors, type ProfileSubmission} from '#contract/profile/endpoints';
import {birthDateRule} from '#contract/profile/rules';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {invalidField, notFound, Refusal, refuseField} from '../../services/refusal.ts';
import {lockMembers} from '../accounts/index.ts';
import {profileSubmitted, revisionSubmitted} from '../signals.ts';
import {townById} from '../towns/index.ts';
import {loadOwnProfile} from './ownProfile.ts';

export function createProfile(
  deps: Deps,
  userId: string,
  submission: ProfileSubmission,
): Promise<OwnProfile> {
  const {
    seekingGender,
    ageMin,
    ageMax,
    photoIds,
    consent: _,
    prompts = [],
    ...content
  } = submission;
  const now = deps.clock.now();
  refuseField('birthDate', birthDateRule(now)(content.birthDate));
  const town = townById(content.cityId);
  if (!town)
    throw invalidField('cityId', {
      en: 'Choose a town from the list.',
      pl: 'Wybierz miejscowość z listy.',
    });

  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    if (await loadOwnProfile(tx, deps, userId)) throw new Refusal(profileErrors.profile_exists);

    for (const [position, id] of photoIds.entries()) {
      await tx
        .updateTable('photos')
        .set({position})
        .where('id', '=', id)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }
    const revision = await tx
      .insertInto('profileRevisions')
      .values({
        ...content,
        userId,
        city: town.name,
        lat: town.lat,
        lng: town.lng,
        bio: content.bio || null,
        prompts: JSON.stringify(prompts),
        reviewStatus: 'pending_review',
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('profiles')
      .values({
        userId,
        seekingGender,
        ageMin,
        ageMax,
        latestRevisionId: revision.id,
        openToFriendship: content.goal === 'friendship',
        consentedAt: now,
        createdAt: now,
      })
      .execute();

    await deps.emit(tx, profileSubmitted, {userId});
    await deps.emit(tx, revisionSubmitted, {userId, revisionId: revision.id});
    return (await loadOwnProfile(tx, deps, userId))!;
  });
}
