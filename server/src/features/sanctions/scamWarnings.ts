import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {lockMembers} from '../users/index.ts';
import {partnersOf} from '../chat/index.ts';
import {sendNotice, wasWarnedOf} from '../moderationNotices/index.ts';
import {accountsOf, accountsSql} from './formerMembers.ts';

async function isSuspended(tx: Tx, userId: string): Promise<boolean> {
  const {rows} = await sql`
    select from users left join former_members on former_members.user_id = users.id
    where users.id = ${userId} and (status = 'suspended' or suspended_for is not null)`.execute(tx);
  return rows.length > 0;
}

/** Tells everyone who talked to a scammer, once each, under any of the scammer's accounts. */
export const warnPartners: Job<{userId: string}> = {
  name: 'sanctions.warn-partners',
  async run(deps, {userId}) {
    for (const aboutUserId of await accountsOf(deps.db, userId)) {
      for (const {userId: partnerId} of await partnersOf(deps.db, aboutUserId)) {
        await deps.db.transaction().execute(async tx => {
          await lockMembers(tx, userId, partnerId);
          if (!(await isSuspended(tx, userId)) || (await wasWarnedOf(tx, partnerId, aboutUserId)))
            return;
          const pair = {userId: partnerId, aboutUserId};
          await dropNotices(tx, {...pair, kind: 'scam_retracted'}, {withdrawn: false});
          await sendNotice(tx, deps, {...pair, kind: 'scam_contact'});
        });
      }
    }
  },
};

/** Takes away the member's notices of this kind about that account. False if there were none. */
async function dropNotices(
  tx: Tx,
  notice: {userId: string; aboutUserId: string; kind: 'scam_contact' | 'scam_retracted'},
  {withdrawn}: {withdrawn: boolean},
): Promise<boolean> {
  const {numDeletedRows} = await tx
    .deleteFrom('notices')
    .where(({and}) => and(notice))
    .where('withdrawnAt', withdrawn ? 'is not' : 'is', null)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** Replaces each withdrawn warning with a correction, unless a new warning has overtaken it. */
export const correctWarnings: Job<{userId: string}> = {
  name: 'sanctions.correct-warnings',
  async run(deps, {userId}) {
    const warned = await deps.db
      .selectFrom('notices')
      .select(['userId', 'aboutUserId'])
      .where(sql<boolean>`about_user_id = any(${accountsSql(userId)})`)
      .where('kind', '=', 'scam_contact')
      .where('withdrawnAt', 'is not', null)
      .$narrowType<{aboutUserId: string}>()
      .execute();
    for (const pair of warned) {
      await deps.db.transaction().execute(async tx => {
        await lockMembers(tx, userId, pair.userId);
        const dropped = await dropNotices(tx, {...pair, kind: 'scam_contact'}, {withdrawn: true});
        if (!dropped || (await wasWarnedOf(tx, pair.userId, pair.aboutUserId))) return;
        await sendNotice(tx, deps, {...pair, kind: 'scam_retracted'});
      });
    }
  },
};

/** A member who is cleared must not stay marked as a scammer in other people's conversations. */
export async function withdrawScamWarnings(tx: Tx, deps: Deps, userId: string): Promise<void> {
  const {numUpdatedRows} = await tx
    .updateTable('notices')
    .set({withdrawnAt: deps.clock.now()})
    .where(sql<boolean>`about_user_id = any(${accountsSql(userId)})`)
    .where('kind', '=', 'scam_contact')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await deps.queue.enqueue(tx, correctWarnings, {userId});
}
