import {sql} from 'kysely';
import {meChanged} from '#contract/account/me';
import type {RejectionReason} from '#contract/catalogue/ids';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {lockMembers} from '../users/index.ts';
import {revisionDecided} from '../signals.ts';
import {dropSupersededRevisions} from './revisions.ts';

export interface RevisionDecision {
  userId: string;
  revisionId: string;
  /** Null approves the revision. */
  rejectReason: RejectionReason | null;
  /** Of its new photos. The rest are approved with the revision, or wait for the next one. */
  rejectedPhotos?: {id: string; reason: RejectionReason}[];
  /** Decides again a revision that was rejected, instead of one that awaits review. */
  onAppeal?: boolean;
}

/** False, and nothing changes, if the revision was replaced or has already been decided. */
export async function decideRevision(
  tx: Tx,
  deps: Deps,
  decision: RevisionDecision,
): Promise<boolean> {
  const {userId, revisionId, rejectReason, rejectedPhotos = [], onAppeal} = decision;
  const approved = rejectReason === null;
  await lockMembers(tx, userId);

  const {numUpdatedRows} = await tx
    .updateTable('profileRevisions')
    .set({reviewStatus: approved ? 'approved' : 'rejected', rejectReason})
    .where('id', '=', revisionId)
    .where('reviewStatus', '=', onAppeal ? 'rejected' : 'pending_review')
    .where(
      'id',
      '=',
      tx.selectFrom('profiles').select('latestRevisionId').where('userId', '=', userId),
    )
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  const newPhotos = tx
    .updateTable('photos')
    .where('userId', '=', userId)
    .where('position', 'is not', null)
    .where('reviewStatus', '=', 'pending_review');
  for (const {id, reason} of rejectedPhotos) {
    await newPhotos
      .set({reviewStatus: 'rejected', rejectReason: reason})
      .where('id', '=', id)
      .execute();
  }
  if (approved) {
    await newPhotos.set({reviewStatus: 'approved'}).execute();
    await tx
      .updateTable('profiles')
      .set({
        approvedRevisionId: revisionId,
        takenDownAt: null,
        firstApprovedAt: sql`coalesce(first_approved_at, ${deps.clock.now()})`,
      })
      .where('userId', '=', userId)
      .execute();
    await dropSupersededRevisions(tx, userId);
  }

  await deps.emit(tx, revisionDecided, {userId, revisionId, approved});
  await deps.events.publish(tx, [userId], meChanged, {});
  return true;
}
