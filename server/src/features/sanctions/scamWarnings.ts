import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';
import type {Job} from '../../services/deps.ts';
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
          await sendNotice(tx, deps, {userId: partnerId, kind: 'scam_contact', aboutUserId});
        });
      }
    }
  },
};

/** A member who is cleared must not stay marked as a scammer in other people's conversations. */
export async function withdrawScamWarnings(tx: Tx, userId: string): Promise<void> {
  const withdraw = sql`delete from notices where about_user_id = any(${accountsSql(userId)})`;
  await withdraw.execute(tx);
}
