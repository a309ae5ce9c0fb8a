import {sql} from 'kysely';
import {
  noticeErrors,
  noticesChanged,
  type Notice,
  type Restriction,
} from '#contract/safety/notices';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../accounts/index.ts';
import {closeCase, openCase} from '../cases/index.ts';
import {noticesWithAppeals, presentNotice} from './readNotices.ts';

export function fileAppeal(
  deps: Deps,
  userId: string,
  noticeId: string,
  text: string,
): Promise<Notice> {
  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    const row = await noticesWithAppeals(tx)
      .where('id', '=', noticeId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(notFound);
    const notice = presentNotice(deps, row);
    const isRetry = notice.appeal === 'pending' && row.appealText === text;
    if (isRetry) return notice;
    if (notice.appeal !== 'possible') throw new Refusal(noticeErrors.appeal_not_possible);

    const caseId = await openCase(tx, deps, {kind: 'appeal', userId});
    await tx.insertInto('appeals').values({noticeId, caseId, text}).execute();
    return {...notice, appeal: 'pending'};
  });
}

/**
 * Records that restrictions no longer hold, which settles any appeal against them: as `accepted`
 * when a moderator undid them, as `lapsed` when a later change overtook them.
 */
export async function withdrawRestrictions(
  tx: Tx,
  deps: Deps,
  userId: string,
  kinds: Restriction[],
  status: 'accepted' | 'lapsed',
): Promise<void> {
  const notices = await tx
    .updateTable('notices')
    .set({withdrawnAt: deps.clock.now()})
    .where('userId', '=', userId)
    .where('kind', 'in', kinds)
    .where('withdrawnAt', 'is', null)
    // A photo's rejection holds for as long as that photo is there.
    .where(sql<boolean>`not exists (select from photos where id = notices.subject_id)`)
    .returning('id')
    .execute();

  if (notices.length === 0) return;

  const appeals = await tx
    .updateTable('appeals')
    .set({status})
    .where(sql<boolean>`notice_id = any(${notices.map(({id}) => id)})`)
    .where('status', '=', 'pending')
    .returning('caseId')
    .execute();
  for (const {caseId} of appeals) if (caseId) await closeCase(tx, deps, caseId);
  await deps.events.publish(tx, [userId], noticesChanged, {});
}
