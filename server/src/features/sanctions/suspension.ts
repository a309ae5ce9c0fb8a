import {sql} from 'kysely';
import type {Reason, SuspensionReason} from '#contract/moderation/reasons';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {endAllSessions} from '../auth/index.ts';
import {audit, openCase, withdrawCases} from '../cases/index.ts';
import {sendNotice, withdrawRestrictions} from '../moderationNotices/index.ts';
import {memberSuspended, suspensionLifted} from '../signals.ts';
import {
  accountsSharingMailbox,
  accountsSql,
  banOnMailbox,
  inheritFromAddress,
  type Account,
} from './formerMembers.ts';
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
  reportCaseId?: string;
}

/** Shuts an active account out at once, and tells its owner. False for any other account. */
async function shutOut(
  tx: Tx,
  deps: Deps,
  notice: Partial<Sanction<Reason>> & {userId: string},
): Promise<boolean> {
  const {userId} = notice;
  const {numUpdatedRows} = await tx
    .updateTable('users')
    .set({status: 'suspended'})
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  await endAllSessions(tx, deps, userId, 'suspended');
  await withdrawCases(tx, deps, userId, ['profile', 'signal']);
  await deps.emit(tx, memberSuspended, {userId});
  await sendNotice(tx, deps, {...notice, kind: 'suspended'});
  return true;
}

async function suspendDeleted(tx: Tx, {clock}: Deps, {userId, reason}: Sanction): Promise<boolean> {
  const {rows} = await sql`
    insert into former_members (user_id, suspended_for, left_at)
    select id, ${reason}, ${clock.now()} from users where id = ${userId} and status = 'deleted'
    on conflict (user_id) do update set suspended_for = excluded.suspended_for
      where former_members.suspended_for is null
    returning user_id`.execute(tx);
  return rows.length > 0;
}

/** False if the account already is suspended. A deleted one is barred, if its address was kept. */
export async function suspend(tx: Tx, deps: Deps, sanction: Sanction): Promise<boolean> {
  if (!(await shutOut(tx, deps, sanction)) && !(await suspendDeleted(tx, deps, sanction)))
    return false;
  await audit(tx, deps, {...sanction, action: 'suspended'});
  for (const other of await accountsSharingMailbox(tx, sanction.userId))
    await carryOver(tx, deps, other, sanction.reason);
  if (sanction.reason === 'scam')
    await deps.queue.enqueue(tx, warnPartners, {userId: sanction.userId});
  return true;
}

/** An account that takes the address of a deleted one takes its blocks. A ban holds for a whole mailbox. */
export async function recogniseReturner(tx: Tx, deps: Deps, account: Account): Promise<void> {
  const reason =
    (await inheritFromAddress(tx, deps, account)) ?? (await banOnMailbox(tx, deps, account));
  if (reason) await carryOver(tx, deps, account.userId, reason);
}

async function carryOver(tx: Tx, deps: Deps, userId: string, reason: Reason): Promise<void> {
  if (!(await shutOut(tx, deps, {userId, reason}))) return;
  await audit(tx, deps, {action: 'suspension_carried_over', moderatorId: null, userId, reason});
}

/** False if the account is not suspended. The caller tells the member. */
export async function lift(tx: Tx, deps: Deps, {userId, moderatorId}: Act): Promise<boolean> {
  const {rows} = await sql<{present: boolean; former: boolean}>`
    with present as (
      update users set status = 'active' where id = ${userId} and status = 'suspended' returning id),
    former as (
      update former_members set suspended_for = null
      where user_id = any(${accountsSql(userId)}) and suspended_for is not null returning user_id)
    select exists (select from present) as present, exists (select from former) as former`.execute(
    tx,
  );
  const {present, former} = rows[0]!;
  if (!present && !former) return false;

  await audit(tx, deps, {userId, moderatorId, action: 'suspension_lifted'});
  await withdrawScamWarnings(tx, deps, userId);
  if (!present) return true;

  await withdrawRestrictions(tx, deps, userId, ['suspended'], 'accepted');
  await requeuePendingRevision(tx, deps, userId);
  await deps.emit(tx, suspensionLifted, {userId});
  for (const other of await accountsSharingMailbox(tx, userId))
    if (await isOnlyCarriedOver(tx, other)) await lift(tx, deps, {userId: other, moderatorId});
  return true;
}

/** No moderator suspended this account itself. */
async function isOnlyCarriedOver(tx: Tx, userId: string): Promise<boolean> {
  const last = await tx
    .selectFrom('auditLog')
    .select('action')
    .where('userId', '=', userId)
    .where('action', 'in', ['suspended', 'suspension_carried_over', 'suspension_lifted'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.action === 'suspension_carried_over';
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
