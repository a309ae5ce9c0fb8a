import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Reason} from '#contract/moderation/reasons';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {REPORT_KINDS, retentionCutoff} from '../cases/index.ts';
import {noticeInForce} from '../moderationNotices/index.ts';
import {mailboxOf} from '../users/index.ts';

export interface Account {
  userId: string;
  email: string;
}

function addressHashOf({signer}: Deps, email: string): string {
  return signer.sign('former-member', mailboxOf(email));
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

/** Whoever they talked to can still report them. */
function hasTalked(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from unnest(${accountsSql(userId)}) as account (member_id)
    where exists (select from conversations where member_a = member_id offset 0)
      or exists (select from conversations where member_b = member_id offset 0))`;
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

/** Keeps what a leaving member must not shed. Of anyone whom nobody can report, keeps nothing. */
export async function rememberLeaver(tx: Tx, deps: Deps, {userId, email}: Account): Promise<void> {
  const {accounts, flagged, talked} = await tx
    .selectNoFrom([
      accountsSql(userId).as('accounts'),
      isBlockedOrReported(userId).as('flagged'),
      hasTalked(userId).as('talked'),
    ])
    .executeTakeFirstOrThrow();
  const suspendedFor = (await noticeInForce(tx, userId, 'suspended'))?.reason ?? null;
  const blameless = !suspendedFor && !flagged;
  if (blameless && !talked) {
    await tx.deleteFrom('formerMembers').where('userId', 'in', accounts).execute();
    await tx.deleteFrom('pastAddresses').where('userId', 'in', accounts).execute();
    return;
  }

  await keepAddress(tx, deps, {userId, email});
  await tx
    .insertInto('formerMembers')
    .values({userId, suspendedFor, onlyTalked: blameless, leftAt: deps.clock.now()})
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
  const {userId} = account;
  return keepAddress(
    tx,
    deps,
    account,
    sql`(${isBlockedOrReported(userId)} or ${hasTalked(userId)})`,
  );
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

/** The reason for which another account of this mailbox, now or earlier, is suspended. */
export async function banOnMailbox(
  tx: Tx,
  deps: Deps,
  {userId, email}: Account,
): Promise<Reason | null> {
  const {rows} = await sql<{id: string}>`
    select id from users
    where status = 'suspended' and id <> ${userId} and id in (
      select id from users where mailbox_of(email) = ${mailboxOf(email)}
      union select user_id from past_addresses where address_hash = ${addressHashOf(deps, email)})
    limit 1`.execute(tx);
  const [banned] = rows;
  return (banned && (await noticeInForce(tx, banned.id, 'suspended'))?.reason) ?? null;
}

/** The other members' accounts whose mail arrives where this one's does. */
export async function accountsSharingMailbox(tx: Tx, userId: string): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    select id from users
    where mailbox_of(email) = (select mailbox_of(email) from users where id = ${userId})
      and id <> ${userId} and role = 'member'
    order by id for no key update`.execute(tx);
  return rows.map(({id}) => id);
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
          or (left_at < ${retentionCutoff(deps, 'formerPartner')} and suspended_for is null
            and only_talked and not exists (
              select from cases where user_id = former_members.user_id and kind = any(${REPORT_KINDS})))
        returning user_id)
      delete from past_addresses where user_id in (select user_id from forgotten)`.execute(deps.db);
  },
};
