import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {DecidedReport} from '#contract/moderation/decidedReports';
import {moderationErrors} from '#contract/moderation/errors';
import type {ReportDetails} from '#contract/moderation/views';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {audit, REPORT_KINDS, type Case} from '../cases/index.ts';
import {reportsIn} from '../reports/index.ts';
import {accountsSql} from '../sanctions/index.ts';
import {lockMemberOf, requireCase} from './claims.ts';
import {isOwnCase, latestNameOf, reportReasons} from './queue.ts';

const PAGE_SIZE = 20;

export async function listDecidedReports(
  {db, signer}: Deps,
  moderatorId: string,
  {userId, cursor}: {userId?: string; cursor?: string},
): Promise<Page<DecidedReport>> {
  const list = `decided:${moderatorId}:${userId}`;
  const before = readCursor<[closedAt: string, arrival: number]>(signer, list, cursor);
  let query = db
    .selectFrom('cases')
    .select(['id', 'kind', 'outcome', 'closedAt', 'arrival'])
    .select([latestNameOf('cases.userId').as('displayName'), reportReasons.as('reportReasons')])
    .where('outcome', 'is not', null)
    .where(sql<boolean>`not ${isOwnCase(moderatorId)}`)
    .$narrowType<Pick<DecidedReport, 'kind' | 'outcome'> & {closedAt: Date}>()
    .orderBy('closedAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1);
  if (userId) query = query.where(sql<boolean>`user_id = any(${accountsSql(userId)})`);
  if (before) query = query.where(sql<boolean>`(closed_at, arrival) < (${sql.join(before)})`);
  const rows = (await query.execute()).map(row => ({
    ...row,
    decidedAt: row.closedAt.toISOString(),
  }));
  return toPage(signer, list, rows, PAGE_SIZE, row => [row.decidedAt, row.arrival]);
}

/** What an item of either kind of report says, open or decided. */
export async function reportDetailsOf(
  deps: Deps,
  {id, kind}: Pick<Case, 'id' | 'kind'>,
): Promise<ReportDetails> {
  const reports = await reportsIn(deps, [id]);
  if (kind === 'report') return {kind, reports};
  const report = deps.db.selectFrom('publicReports').selectAll().where('caseId', '=', id);
  return {kind: 'public_report', reports, ...(await report.executeTakeFirstOrThrow())};
}

async function requireReport(db: Db, moderatorId: string, id: string, lock = false) {
  const item = await requireCase(db, moderatorId, id, {lock});
  if (!REPORT_KINDS.some(kind => kind === item.kind)) throw notFound();
  return item;
}

export async function loadDecidedReport(
  deps: Deps,
  moderatorId: string,
  id: string,
): Promise<ReportDetails> {
  return reportDetailsOf(deps, await requireReport(deps.db, moderatorId, id));
}

/** A member has one open item of reports. The id of that item, if these reports have joined it. */
async function joinOpenItem(tx: Tx, item: Case): Promise<string | undefined> {
  if (item.kind !== 'report') return undefined;
  const open = await tx
    .updateTable('cases')
    .set({
      priority: sql`least(priority, ${item.priority})`,
      openedAt: sql`least(opened_at, ${item.openedAt})`,
    })
    .where('userId', '=', item.userId)
    .where('kind', '=', 'report')
    .where('closedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!open) return undefined;

  await tx.updateTable('reports').set({caseId: open.id}).where('caseId', '=', item.id).execute();
  await sql`
    with released as (delete from photo_holds where holder_id = ${item.id} returning photo_id)
    insert into photo_holds (photo_id, holder_id) select photo_id, ${open.id} from released
    on conflict do nothing`.execute(tx);
  await tx.deleteFrom('cases').where('id', '=', item.id).execute();
  return open.id;
}

/** It keeps its age and urgency, so it returns to the place in the queue that it had. */
export function reopenReport(deps: Deps, moderatorId: string, id: string): Promise<{id: string}> {
  return deps.db.transaction().execute(async tx => {
    await lockMemberOf(tx, id);
    const item = await requireReport(tx, moderatorId, id, true);
    if (item.outcome !== 'dismissed') throw new Refusal(moderationErrors.not_dismissed);
    await audit(tx, deps, {action: 'report_reopened', moderatorId, userId: item.userId});

    const joined = await joinOpenItem(tx, item);
    if (joined) return {id: joined};
    await tx
      .updateTable('cases')
      .set({closedAt: null, outcome: null})
      .where('id', '=', id)
      .execute();
    return {id};
  });
}
