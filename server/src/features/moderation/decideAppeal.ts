import {isAboutPhoto} from '#contract/moderationNotices/endpoints';
import {invalidField} from '../../services/refusal.ts';
import {audit} from '../cases/index.ts';
import {
  noticesWithAppeals,
  sendNotice,
  withdrawRestrictions,
  type NoticeRow,
} from '../moderationNotices/index.ts';
import {decideRevision} from '../profile/index.ts';
import {lift, restore} from '../sanctions/index.ts';
import type {Deciding} from './claims.ts';
import {restorePhoto} from './photoTakeDown.ts';

async function undo(
  {tx, deps, moderatorId}: Deciding,
  {kind, userId, subjectId}: NoticeRow,
): Promise<void> {
  if (kind === 'suspended') await lift(tx, deps, {userId, moderatorId});
  if (kind === 'taken_down') await restore(tx, deps, {userId, moderatorId});
  if (kind === 'profile_rejected') {
    await withdrawRestrictions(tx, deps, userId, [kind], 'accepted');
    await decideRevision(tx, deps, {
      userId,
      revisionId: subjectId!,
      rejectReason: null,
      onAppeal: true,
    });
  }
  if (isAboutPhoto(kind)) await restorePhoto(tx, deps, {userId, moderatorId, photoId: subjectId!});
}

export async function decideAppeal(
  deciding: Deciding,
  status: 'accepted' | 'refused',
  note?: string,
): Promise<void> {
  if (status === 'refused' && !note) throw invalidField('note', 'server/moderation:answerNeeded');
  const {tx, deps, moderatorId, item} = deciding;
  const notice = await noticesWithAppeals(tx)
    .where('appeals.caseId', '=', item.id)
    .executeTakeFirstOrThrow();
  const act = {userId: notice.userId, moderatorId};

  await tx
    .updateTable('appeals')
    .set({status, answer: note ?? null})
    .where('noticeId', '=', notice.id)
    .execute();
  await audit(tx, deps, {...act, action: `appeal_${status}`});
  if (status === 'accepted') await undo(deciding, notice);
  await sendNotice(tx, deps, {...act, kind: `appeal_${status}`, note});
}
