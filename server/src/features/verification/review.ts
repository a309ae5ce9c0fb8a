import {moderationErrors} from '#contract/moderation/errors';
import type {SelfieReason} from '#contract/moderation/reasons';
import type {Pose} from '#contract/verification/endpoints';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {audit, withdrawCases} from '../cases/index.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {grantBadge} from '../profile/index.ts';
import {hasApprovedPhoto} from './attempts.ts';

export async function selfieToReview(
  db: Db,
  userId: string,
): Promise<{pose: Pose; selfie: string}> {
  const row = await db
    .selectFrom('verifications')
    .select(['pose', 'selfie'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row?.selfie) throw new Refusal(moderationErrors.already_decided);
  return {
    pose: row.pose,
    selfie: `data:image/webp;base64,${Buffer.from(row.selfie).toString('base64')}`,
  };
}

interface SelfieDecision {
  userId: string;
  moderatorId: string;
  /** Left out to approve. */
  reason?: SelfieReason;
  note?: string;
}

/** Either way, the selfie is deleted. */
export async function decideSelfie(tx: Tx, deps: Deps, decision: SelfieDecision): Promise<void> {
  const {userId, reason} = decision;
  await tx
    .updateTable('verifications')
    .set({selfie: null, refusedFor: reason ?? null})
    .where('userId', '=', userId)
    .execute();
  if (!reason) {
    const {comparable} = await tx
      .selectFrom('profiles')
      .select(hasApprovedPhoto.as('comparable'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (!comparable) throw new Refusal(moderationErrors.standing_changed);
    await grantBadge(tx, deps, userId);
  }
  await audit(tx, deps, {...decision, action: reason ? 'selfie_rejected' : 'selfie_approved'});
  await sendNotice(tx, deps, {...decision, kind: reason ? 'selfie_rejected' : 'verified'});
}

/** Deletes a selfie undecided. The member can start again. */
export async function discardSelfie(tx: Tx, deps: Deps, {userId}: {userId: string}): Promise<void> {
  await tx.deleteFrom('verifications').where('userId', '=', userId).execute();
  await withdrawCases(tx, deps, userId, ['verification']);
}
