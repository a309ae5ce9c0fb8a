import {meChanged} from '#contract/account/me';
import {
  changedFields,
  CONSENTED_ANSWERS,
  withUnreviewed,
  type Content,
} from '#contract/profile/content';
import type {ProfileChanges} from '#contract/profile/endpoints';
import {ageRangeRule} from '#contract/profile/rules';
import type {OwnProfile} from '#contract/profile/views';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {invalidField, refuseField} from '../../services/refusal.ts';
import {isShownPhoto} from '../members/index.ts';
import {lockMembers} from '../users/index.ts';
import {arrangePhotos} from '../photos/index.ts';
import {photosChanged, revisionSubmitted, revisionWithdrawn} from '../signals.ts';
import {findProfile, loadOwnProfile, required, type StoredProfile} from './ownProfile.ts';
import {planEdit, type EditPlan} from './planEdit.ts';
import {addRevision, dropSupersededRevisions, amendRevision, editedContent} from './revisions.ts';

export function editProfile(
  deps: Deps,
  userId: string,
  changes: ProfileChanges,
): Promise<OwnProfile> {
  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    const current = required(await findProfile(tx, userId));
    const preferences = preferencesOf(current, changes, deps.clock.now());
    const placedIds = current.photos.map(photo => photo.id);
    const photoIds = changes.photoIds ?? placedIds;
    const edited = editedContent(current, changes, photoIds);
    const photosMoved = photoIds.join() !== placedIds.join();

    // Resubmitting ends an appeal. The edit form says so, but nobody expects it of a switch.
    const settingsResubmit = alters(current, preferences) && !(await isAppealing(tx, current));
    const plan = planEdit(current, edited, photoIds, photosMoved || settingsResubmit);
    const latestRevisionId = await revise(tx, deps, current, edited, plan);
    if (photosMoved) await arrangePhotos(tx, deps, userId, photoIds);
    const photosReplaced = photoIds.toSorted().join() !== placedIds.toSorted().join();
    const verifiedAt = photosReplaced ? await badgeAfterPhotoChange(tx, current) : undefined;
    await tx
      .updateTable('profiles')
      .set({...preferences, latestRevisionId, verifiedAt})
      .where('userId', '=', userId)
      .execute();

    if (photosReplaced) await deps.emit(tx, photosChanged, {userId});
    if (latestRevisionId !== current.id) {
      await (plan === 'submit'
        ? deps.emit(tx, revisionSubmitted, {userId, revisionId: latestRevisionId})
        : deps.emit(tx, revisionWithdrawn, {userId}));
      if (current.id !== current.approvedRevisionId) await dropSupersededRevisions(tx, userId);
    }
    await deps.events.publish(tx, [userId], meChanged, {});
    return required(await loadOwnProfile(tx, deps, userId));
  });
}

/** What applies at once. A column left undefined keeps its value. */
function preferencesOf(current: StoredProfile, changes: ProfileChanges, now: Date) {
  const {ageMin = current.ageMin, ageMax = current.ageMax, seekingGender, maxDistanceKm} = changes;
  const {hideAge, hiddenFromSearch, paused, incognito, hideLastActive, ownCountryOnly} = changes;
  refuseField('ageMax', ageRangeRule({ageMin, ageMax}));

  const consentedAt = current.consentedAt ?? (changes.consent ? now : null);
  if (!consentedAt && (seekingGender || CONSENTED_ANSWERS.some(field => changes[field]))) {
    throw invalidField('consent', 'profile:consentNeeded');
  }

  const turnsToFriendship = changes.goal === 'friendship' && current.goal !== 'friendship';
  return {
    ...{ageMin, ageMax, seekingGender, maxDistanceKm, ownCountryOnly, consentedAt},
    ...{hideAge, hiddenFromSearch, paused, incognito, hideLastActive},
    openToFriendship: changes.openToFriendship ?? (turnsToFriendship || undefined),
  };
}

function alters(current: StoredProfile, preferences: ReturnType<typeof preferencesOf>): boolean {
  return Object.entries(preferences).some(
    ([name, value]) => value !== undefined && String(value) !== String(Reflect.get(current, name)),
  );
}

async function isAppealing(tx: Tx, {userId, reviewStatus}: StoredProfile): Promise<boolean> {
  if (reviewStatus !== 'rejected') return false;
  const appeal = await tx
    .selectFrom('notices')
    .innerJoin('appeals', 'appeals.noticeId', 'notices.id')
    .select('notices.id')
    .where('userId', '=', userId)
    .where('kind', 'in', ['profile_rejected', 'taken_down'])
    .where('appeals.status', '=', 'pending')
    .executeTakeFirst();
  return appeal !== undefined;
}

/** Carries out the plan, and returns the id of what is now the latest revision. */
async function revise(
  tx: Tx,
  deps: Deps,
  current: StoredProfile,
  edited: Content,
  plan: EditPlan,
): Promise<string> {
  if (plan === 'none') return current.id;

  const {approved} = current;
  if (approved) {
    const shown = withUnreviewed(approved, edited);
    if (changedFields(approved, shown).length > 0) await amendRevision(tx, approved.id, shown);
    if (plan === 'back_to_approved') return approved.id;
  }
  if (plan === 'submit') return addRevision(tx, deps, current.userId, edited);
  await amendRevision(tx, current.id, edited);
  return current.id;
}

/** The badge vouches for the photos that the selfie was compared with, so it goes with the last. */
async function badgeAfterPhotoChange(
  tx: Tx,
  {userId, verifiedAt}: StoredProfile,
): Promise<Date | null> {
  if (!verifiedAt) return null;
  const compared = await tx
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where(isShownPhoto)
    .where('vouchedFor', '=', true)
    .executeTakeFirst();
  return compared ? verifiedAt : null;
}
