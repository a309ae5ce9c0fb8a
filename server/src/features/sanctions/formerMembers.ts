import {sql} from 'kysely';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {audit, REPORT_KINDS, retentionCutoff} from '../cases/index.ts';
import {noticeInForce, sendNotice} from '../notices/index.ts';

interface Account {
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
export async function currentAccountOf(db: Db, userId: string): Promise<string> {
  const former = await db
    .selectFrom('formerMembers')
    .select('successorId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return former?.successorId ?? userId;
}

/** This account and the deleted ones that came before it. */
export async function accountsOf(db: Db, userId: string): Promise<string[]> {
  const earlier = await db
    .selectFrom('formerMembers')
    .select('userId')
    .where('successorId', '=', userId)
    .execute();
  return [userId, ...earlier.map(former => former.userId)];
}

/** Keeps what a leaving member must not shed. Of anyone with nothing against them, keeps nothing. */
export async function rememberLeaver(tx: Tx, deps: Deps, {userId, email}: Account): Promise<void> {
  const accounts = await accountsOf(tx, userId);
  const suspension = await noticeInForce(tx, userId, 'suspended');
  const blocks = tx.selectFrom('blocks').where('targetId', '=', userId);
  const reports = tx
    .selectFrom('cases')
    .where('userId', 'in', accounts)
    .where('kind', 'in', REPORT_KINDS);
  const {flagged} = await tx
    .selectNoFrom(({or, exists}) => or([exists(blocks), exists(reports)]).as('flagged'))
    .executeTakeFirstOrThrow();

  // The earlier accounts' blocks passed to this one, and some may have been undone since.
  await tx.deleteFrom('formerBlocks').where('formerId', 'in', accounts).execute();
  if (!suspension && !flagged) return;

  const record = {
    addressHash: addressHashOf(deps, email),
    suspendedFor: suspension?.reason ?? null,
  };
  await tx.updateTable('formerMembers').set(record).where('successorId', '=', userId).execute();
  await tx
    .insertInto('formerMembers')
    .values({...record, userId, leftAt: deps.clock.now()})
    .execute();
  await tx
    .insertInto('formerBlocks')
    .columns(['formerId', 'ownerId', 'createdAt'])
    .expression(blocks.select(['targetId', 'ownerId', 'createdAt']))
    .execute();
}

/** Gives a new account the blocks and any suspension of those that had its address before. */
export async function recogniseReturner(
  tx: Tx,
  deps: Deps,
  {userId, email}: Account,
): Promise<void> {
  const earlier = await tx
    .updateTable('formerMembers')
    .set({successorId: userId})
    .where('addressHash', '=', addressHashOf(deps, email))
    .returning(['userId', 'suspendedFor'])
    .execute();
  if (earlier.length === 0) return;

  await sql`
    insert into blocks (owner_id, target_id, created_at)
    select owner_id, ${userId}, created_at from former_blocks
    where former_id = any(${earlier.map(former => former.userId)})
    on conflict do nothing`.execute(tx);

  const reason = earlier.find(former => former.suspendedFor)?.suspendedFor;
  if (!reason) return;
  await tx.updateTable('users').set({status: 'suspended'}).where('id', '=', userId).execute();
  await audit(tx, deps, {action: 'suspension_carried_over', moderatorId: null, userId, reason});
  await sendNotice(tx, deps, {userId, kind: 'suspended', reason});
}

export const forgetFormerMembers: Job = {
  name: 'former-members.forget',
  cron: '30 3 * * *',
  async run(deps) {
    const formers = deps.db.deleteFrom('formerMembers');
    await formers.where('leftAt', '<', retentionCutoff(deps, 'suspendedFormerMember')).execute();
    await formers
      .where('leftAt', '<', retentionCutoff(deps, 'formerMember'))
      .where('suspendedFor', 'is', null)
      .execute();
  },
};
