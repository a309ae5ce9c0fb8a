import {sql} from 'kysely';
import {
  noticeErrors,
  noticesChanged,
  type Notice,
  type Restriction,
} from '#contract/moderationNotices/endpoints';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {closingCases, openCase} from '../cases/index.ts';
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
  const closing = closingCases(tx, deps).where(sql<boolean>`id in (select case_id from settled)`);
  // A photo's rejection holds for as long as that photo is there.
  const withdraw = sql`
    with withdrawn as (
      update notices set withdrawn_at = ${deps.clock.now()}
      where user_id = ${userId} and kind in (${sql.join(kinds)}) and withdrawn_at is null
        and not exists (select from photos where id = notices.subject_id)
      returning id),
    settled as (
      update appeals set status = ${status}
      where notice_id in (select id from withdrawn) and status = 'pending' returning case_id),
    closed as (${closing})
    select id from withdrawn`;
  const {rows} = await withdraw.execute(tx);
  if (rows.length > 0) await deps.events.publish(tx, [userId], noticesChanged, {});
}
