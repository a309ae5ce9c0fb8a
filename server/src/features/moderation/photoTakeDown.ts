import type {RejectionReason} from '#contract/catalogue/ids';
import {noticesChanged} from '#contract/moderationNotices/endpoints';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {audit, closeCase} from '../cases/index.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {approveRejectedPhoto, rejectApprovedPhoto} from '../profile/index.ts';
import type {Act, Sanction} from '../sanctions/index.ts';

interface OfPhoto {
  photoId: string;
}

/** False unless the photo is the member's, and approved. */
export async function takeDownPhoto(
  tx: Tx,
  deps: Deps,
  {photoId, ...sanction}: Sanction<RejectionReason> & OfPhoto,
): Promise<boolean> {
  if (!(await rejectApprovedPhoto(tx, deps, sanction.userId, photoId, sanction.reason)))
    return false;
  await audit(tx, deps, {...sanction, action: 'photo_taken_down'});
  await sendNotice(tx, deps, {...sanction, kind: 'photo_taken_down', subjectId: photoId});
  return true;
}

/** Settles any appeal too. False unless the photo is still there, and down. The caller tells the member. */
export async function restorePhoto(
  tx: Tx,
  deps: Deps,
  {photoId, ...act}: Act & OfPhoto,
): Promise<boolean> {
  if (!(await approveRejectedPhoto(tx, deps, act.userId, photoId))) return false;
  const withdrawn = await tx
    .updateTable('notices')
    .set({withdrawnAt: deps.clock.now()})
    .where('userId', '=', act.userId)
    .where('subjectId', '=', photoId)
    .where('withdrawnAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  const appeal = await tx
    .updateTable('appeals')
    .set({status: 'accepted'})
    .where('noticeId', '=', withdrawn?.id ?? null)
    .where('status', '=', 'pending')
    .returning('caseId')
    .executeTakeFirst();
  if (appeal?.caseId) await closeCase(tx, deps, appeal.caseId);
  await deps.events.publish(tx, [act.userId], noticesChanged, {});
  await audit(tx, deps, {...act, action: 'photo_restored'});
  return true;
}
