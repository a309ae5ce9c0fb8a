import {moderationErrors} from '#contract/moderation/errors';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import type {Case} from '../cases/index.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {freezeForPublicReport} from './evidence.ts';
import {mailSender} from './publicReports.ts';

/** Tells each of a case's reporters, once, how it ended. Other kinds of case have none. */
export async function answerReporters(
  tx: Tx,
  deps: Deps,
  item: Case,
  {upheld, reportsSeen}: {upheld: boolean; reportsSeen?: number},
): Promise<void> {
  const outcome = upheld ? 'report_upheld' : 'report_dismissed';
  if (item.kind === 'public_report') {
    // One that came without a link is tied to a member only by its decision.
    await freezeForPublicReport(tx, deps, item.id);
    await deps.queue.enqueue(tx, mailSender, {caseId: item.id, outcome});
  }
  if (item.kind !== 'report') return;

  const reports = await tx
    .selectFrom('reports')
    .select(['id', 'reporterId'])
    .where('caseId', '=', item.id)
    .orderBy('createdAt')
    .execute();
  if (reportsSeen !== undefined && reports.length > reportsSeen)
    throw new Refusal(moderationErrors.new_reports);
  const latestByReporter = new Map(reports.map(({reporterId, id}) => [reporterId, id]));
  for (const [userId, subjectId] of latestByReporter) {
    if (userId) await sendNotice(tx, deps, {userId, kind: outcome, subjectId});
  }
}
