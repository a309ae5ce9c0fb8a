import type {SuspensionReason} from '#contract/safety/reasons';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {endSessions} from '../auth/index.ts';
import {audit, openCase, withdrawCases} from '../cases/index.ts';
import {sendNotice, withdrawRestrictions} from '../notices/index.ts';
import {memberSuspended, suspensionLifted} from '../signals.ts';
import {accountsOf} from './formerMembers.ts';
import {warnPartners, withdrawScamWarnings} from './scamWarnings.ts';

/** The caller has locked the member. */
export interface Act {
  userId: string;
  moderatorId: string;
}

export interface Sanction<Why = SuspensionReason> extends Act {
  reason: Why;
  note?: string;
  afterReport?: boolean;
}

/** False if the account already is suspended. One that was deleted is barred from coming back. */
export async function suspend(tx: Tx, deps: Deps, sanction: Sanction): Promise<boolean> {
  const {userId, reason} = sanction;
  const present = await tx
    .updateTable('users')
    .set({status: 'suspended'})
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  const former = await tx
    .updateTable('formerMembers')
    .set({suspendedFor: reason})
    .where('userId', '=', userId)
    .where('suspendedFor', 'is', null)
    .executeTakeFirst();
  if (present.numUpdatedRows + former.numUpdatedRows === 0n) return false;

  await audit(tx, deps, {...sanction, action: 'suspended'});
  if (reason === 'scam') await deps.queue.enqueue(tx, warnPartners, {userId});
  if (present.numUpdatedRows === 0n) return true;

  await endSessions(tx, deps, userId, {sessionId: null, reason: 'suspended'});
  await withdrawCases(tx, deps, userId, ['profile', 'signal']);
  await deps.emit(tx, memberSuspended, {userId});
  await sendNotice(tx, deps, {...sanction, kind: 'suspended'});
  return true;
}

/** False if the account is not suspended. The caller tells the member. */
export async function lift(tx: Tx, deps: Deps, {userId, moderatorId}: Act): Promise<boolean> {
  const accounts = await accountsOf(tx, userId);
  const present = await tx
    .updateTable('users')
    .set({status: 'active'})
    .where('id', '=', userId)
    .where('status', '=', 'suspended')
    .executeTakeFirst();
  const former = await tx
    .updateTable('formerMembers')
    .set({suspendedFor: null})
    .where('userId', 'in', accounts)
    .where('suspendedFor', 'is not', null)
    .executeTakeFirst();
  if (present.numUpdatedRows + former.numUpdatedRows === 0n) return false;

  await audit(tx, deps, {userId, moderatorId, action: 'suspension_lifted'});
  await withdrawScamWarnings(tx, accounts);
  if (present.numUpdatedRows === 0n) return true;

  await withdrawRestrictions(tx, deps, userId, ['suspended'], 'accepted');
  await requeuePendingRevision(tx, deps, userId);
  await deps.emit(tx, suspensionLifted, {userId});
  return true;
}

async function requeuePendingRevision(tx: Tx, deps: Deps, userId: string): Promise<void> {
  const pending = await tx
    .selectFrom('profiles')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select('profileRevisions.id')
    .where('profiles.userId', '=', userId)
    .where('reviewStatus', '=', 'pending_review')
    .executeTakeFirst();
  if (pending) await openCase(tx, deps, {kind: 'profile', userId, revisionId: pending.id});
}
