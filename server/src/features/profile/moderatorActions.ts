import {sql} from 'kysely';
import {meChanged} from '#contract/account/me';
import type {RejectionReason} from '#contract/catalogue/ids';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {isShownPhoto} from '../members/index.ts';
import {lockMembers} from '../users/index.ts';
import {profileTakenDown, revisionSubmitted, revisionWithdrawn} from '../signals.ts';
import {decideRevision} from './decideRevision.ts';
import {findProfile} from './ownProfile.ts';
import {addRevision, dropSupersededRevisions} from './revisions.ts';

/**
 * Hides the profile and shows its owner the reason, until an edit is approved or it is restored.
 * False if there is no profile, or it is already down.
 */
export async function takeDownProfile(
  tx: Tx,
  deps: Deps,
  userId: string,
  reason: RejectionReason,
): Promise<boolean> {
  await lockMembers(tx, userId);
  const {rows} = await sql<{wasPending: boolean}>`
    with hidden as (
      update profiles set approved_revision_id = null, taken_down_at = ${deps.clock.now()}
      where user_id = ${userId} and taken_down_at is null returning latest_revision_id)
    update profile_revisions set review_status = 'rejected', reject_reason = ${reason}
    from hidden join profile_revisions before on before.id = latest_revision_id
    where profile_revisions.id = before.id
    returning before.review_status = 'pending_review' as was_pending`.execute(tx);
  if (!rows[0]) return false;

  if (rows[0].wasPending) await deps.emit(tx, revisionWithdrawn, {userId});
  await deps.emit(tx, profileTakenDown, {userId});
  await deps.events.publish(tx, [userId], meChanged, {});
  return true;
}

/**
 * Puts back what others saw before the take-down. Whatever had not been approved by then returns to
 * the queue instead. False if the profile is up, or its owner has edited it since.
 */
export async function restoreProfile(tx: Tx, deps: Deps, userId: string): Promise<boolean> {
  await lockMembers(tx, userId);
  const profile = await findProfile(tx, userId);
  if (!profile?.takenDownAt || profile.reviewStatus !== 'rejected') return false;
  if (profile.createdAt > profile.takenDownAt) return false;

  const shownBefore = await tx
    .selectFrom('profileRevisions')
    .select('id')
    .where('userId', '=', userId)
    .where('reviewStatus', '=', 'approved')
    .executeTakeFirst();
  if (!shownBefore && profile.firstApprovedAt) {
    return decideRevision(tx, deps, {
      userId,
      revisionId: profile.id,
      rejectReason: null,
      onAppeal: true,
    });
  }

  const revisionId = await addRevision(tx, deps, userId, profile);
  await tx
    .updateTable('profiles')
    .set({latestRevisionId: revisionId, approvedRevisionId: shownBefore?.id, takenDownAt: null})
    .where('userId', '=', userId)
    .execute();
  await dropSupersededRevisions(tx, userId);
  await deps.emit(tx, revisionSubmitted, {userId, revisionId});
  await deps.events.publish(tx, [userId], meChanged, {});
  return true;
}

/** False unless the member has this photo, with the other status. */
async function reverseDecision(
  tx: Tx,
  deps: Deps,
  {userId, photoId}: {userId: string; photoId: string},
  rejectReason: RejectionReason | null,
): Promise<boolean> {
  await lockMembers(tx, userId);
  const photo = await tx
    .updateTable('photos')
    .set({reviewStatus: rejectReason ? 'rejected' : 'approved', rejectReason})
    .where('id', '=', photoId)
    .where('userId', '=', userId)
    .where('position', 'is not', null)
    .where('reviewStatus', '=', rejectReason ? 'approved' : 'rejected')
    .returning('vouchedFor')
    .executeTakeFirst();
  if (!photo) return false;

  // The badge goes with the last of the photos that the selfie was compared with, and returns with it.
  if (photo.vouchedFor) {
    const verifiedAt = sql<Date | null>`case
      when exists (select from photos where user_id = ${userId} and vouched_for and ${isShownPhoto})
      then coalesce(verified_at, ${deps.clock.now()}) end`;
    await tx.updateTable('profiles').set({verifiedAt}).where('userId', '=', userId).execute();
  }
  await deps.events.publish(tx, [userId], meChanged, {});
  return true;
}

export function rejectApprovedPhoto(
  tx: Tx,
  deps: Deps,
  userId: string,
  photoId: string,
  reason: RejectionReason,
): Promise<boolean> {
  return reverseDecision(tx, deps, {userId, photoId}, reason);
}

export function approveRejectedPhoto(
  tx: Tx,
  deps: Deps,
  userId: string,
  photoId: string,
): Promise<boolean> {
  return reverseDecision(tx, deps, {userId, photoId}, null);
}

export async function grantBadge(tx: Tx, deps: Deps, userId: string): Promise<void> {
  await lockMembers(tx, userId);
  await tx
    .updateTable('photos')
    .set({vouchedFor: true})
    .where('userId', '=', userId)
    .where(isShownPhoto)
    .execute();
  await tx
    .updateTable('profiles')
    .set({verifiedAt: deps.clock.now()})
    .where('userId', '=', userId)
    .execute();
  await deps.events.publish(tx, [userId], meChanged, {});
}
