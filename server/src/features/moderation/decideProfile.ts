import type {RejectionReason} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import type {Approval} from '#contract/moderation/queue';
import {Refusal} from '../../services/refusal.ts';
import {audit} from '../cases/index.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {decideRevision} from '../profile/index.ts';
import {notificationRequested} from '../signals.ts';
import type {Deciding} from './claims.ts';
import {takeDownPhoto} from './photoTakeDown.ts';

interface ProfileDecision extends Approval {
  /** Null approves. */
  reason: RejectionReason | null;
  note?: string;
}

export async function decideProfile(
  {tx, deps, moderatorId, item}: Deciding,
  {reason, note, rejectedPhotos = []}: ProfileDecision,
): Promise<void> {
  const userId = item.userId!;
  const revisionId = item.revisionId!;
  const photos = await rejectable(tx, userId, rejectedPhotos);
  const act = {userId, moderatorId};
  // Only those that were approved before are affected.
  for (const photo of rejectedPhotos) await takeDownPhoto(tx, deps, {...act, ...photo});
  const decided = await decideRevision(tx, deps, {
    userId,
    revisionId,
    rejectReason: reason,
    rejectedPhotos: photos,
  });
  if (!decided) throw new Refusal(moderationErrors.already_decided);

  for (const photo of photos) {
    await audit(tx, deps, {...act, action: 'photo_rejected', reason: photo.reason});
    await sendNotice(tx, deps, {
      ...act,
      kind: 'photo_rejected',
      reason: photo.reason,
      subjectId: photo.id,
    });
  }
  if (reason) {
    await audit(tx, deps, {...act, action: 'profile_rejected', reason});
    await sendNotice(tx, deps, {
      ...act,
      kind: 'profile_rejected',
      reason,
      note,
      subjectId: revisionId,
    });
    return;
  }
  await audit(tx, deps, {...act, action: 'profile_approved'});
  await deps.emit(tx, notificationRequested, {
    userId,
    kind: 'reviews',
    key: `approved:${revisionId}`,
    text: 'server/moderation:decideProfile.profileApproved',
    link: '/me',
  });
}

/** Those of the named photos that are new with the revision. One since removed is passed over. */
async function rejectable(
  tx: Deciding['tx'],
  userId: string,
  named: NonNullable<Approval['rejectedPhotos']>,
): Promise<{id: string; reason: RejectionReason}[]> {
  if (named.length === 0) return [];
  const pending = await tx
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where('position', 'is not', null)
    .where('reviewStatus', '=', 'pending_review')
    .execute();
  return pending.flatMap(({id}) => {
    const reason = named.find(({photoId}) => photoId === id)?.reason;
    return reason ? {id, reason} : [];
  });
}
