import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Reason} from '#contract/moderation/reasons';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {REPORT_KINDS, retentionCutoff} from '../cases/index.ts';
import {noticeInForce} from '../moderationNotices/index.ts';

export interface Account {
  userId: string;
  email: string;
}

/** One hash for a mailbox, whatever `+tag` (or, at Gmail, dots) its address is written with. */
function addressHashOf({signer}: Deps, email: string): string {
  const at = email.lastIndexOf('@');
  const name = email.slice(0, at).replace(/\+.*/, '');
  const domain = email.slice(at + 1).replace(/^googlemail\.com$/, 'gmail.com');
  return signer.sign(
    'former-member',
    `${domain === 'gmail.com' ? name.replaceAll('.', '') : name}@${domain}`,
  );
}

/** The account that this person uses now: the same one, unless they left and came back. */
export function currentAccountSql(userId: string | Expression<string | null>): RawBuilder<string> {
  return sql`coalesce((select successor_id from former_members where user_id = ${userId}), ${userId})`;
}

/** This account and the deleted ones that came before it. */
export function accountsSql(userId: string): RawBuilder<string[]> {
  return sql`(${userId}::uuid || array(select user_id from former_members where successor_id = ${userId}))`;
}

export async function accountsOf(db: Db, userId: string): Promise<string[]> {
  const {ids} = await db.selectNoFrom(accountsSql(userId).as('ids')).executeTakeFirstOrThrow();
  return ids;
}

function isBlockedOrReported(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from unnest(${accountsSql(userId)}) as account (member_id)
    where exists (select from blocks where target_id = member_id offset 0)
      or exists (select from cases where user_id = member_id and kind = any(${REPORT_KINDS}) offset 0))`;
}

async function keepAddress(
  tx: Tx,
  deps: Deps,
  {userId, email}: Account,
  condition = sql<boolean>`true`,
) {
  const keep = sql`
    insert into past_addresses (user_id, address_hash)
    select ${userId}, ${addressHashOf(deps, email)} where ${condition} on conflict do nothing`;
  await keep.execute(tx);
}

/** Keeps what a leaving member must not shed. Of anyone with nothing against them, keeps nothing. */
export async function rememberLeaver(tx: Tx, deps: Deps, {userId, email}: Account): Promise<void> {
  const {accounts, flagged} = await tx
    .selectNoFrom([accountsSql(userId).as('accounts'), isBlockedOrReported(userId).as('flagged')])
    .executeTakeFirstOrThrow();
  const suspendedFor = (await noticeInForce(tx, userId, 'suspended'))?.reason ?? null;
  if (!suspendedFor && !flagged) {
    await tx.deleteFrom('formerMembers').where('userId', 'in', accounts).execute();
    await tx.deleteFrom('pastAddresses').where('userId', 'in', accounts).execute();
    return;
  }

  await keepAddress(tx, deps, {userId, email});
  await tx
    .insertInto('formerMembers')
    .values({userId, suspendedFor, leftAt: deps.clock.now()})
    .execute();
  // The earlier accounts' blocks passed to this one, and some may have been undone since.
  await tx.deleteFrom('formerBlocks').where('formerId', 'in', accounts).execute();
  await tx
    .insertInto('formerBlocks')
    .columns(['formerId', 'ownerId', 'createdAt'])
    .expression(
      tx
        .selectFrom('blocks')
        .select(['targetId', 'ownerId', 'createdAt'])
        .where('targetId', '=', userId),
    )
    .execute();
}

/** Changing address first and leaving afterwards must not clear the old one. */
export function rememberOldAddress(tx: Tx, deps: Deps, account: Account): Promise<void> {
  return keepAddress(tx, deps, account, isBlockedOrReported(account.userId));
}

/**
 * Makes an account the successor of those that left its address, and gives it their blocks.
 * Resolves to the reason for which one of them is suspended, if any is.
 */
export async function inheritFromAddress(
  tx: Tx,
  deps: Deps,
  {userId, email}: Account,
): Promise<Reason | null> {
  const {rows: earlier} = await sql<{userId: string; suspendedFor: Reason | null}>`
    update former_members set successor_id = ${userId}
    from (
      select coalesce(successor_id, user_id) as newest
      from past_addresses left join former_members using (user_id)
      where address_hash = ${addressHashOf(deps, email)}) person
    where (user_id = newest or successor_id = newest) and successor_id is distinct from ${userId}
    returning user_id, suspended_for`.execute(tx);
  if (earlier.length === 0) return null;

  await sql`
    insert into blocks (owner_id, target_id, created_at)
    select owner_id, ${userId}, created_at from former_blocks
    where former_id = any(${earlier.map(former => former.userId)}) and owner_id <> ${userId}
    on conflict do nothing`.execute(tx);
  return earlier.find(former => former.suspendedFor)?.suspendedFor ?? null;
}

export const forgetFormerMembers: Job = {
  name: 'former-members.forget',
  cron: '30 3 * * *',
  async run(deps) {
    await sql`
      with forgotten as (
        delete from former_members
        where left_at < ${retentionCutoff(deps, 'suspendedFormerMember')}
          or (left_at < ${retentionCutoff(deps, 'formerMember')} and suspended_for is null)
        returning user_id)
      delete from past_addresses where user_id in (select user_id from forgotten)`.execute(deps.db);
  },
};
