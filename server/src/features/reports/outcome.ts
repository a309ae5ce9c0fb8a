import {moderationErrors} from '#contract/moderation/errors';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import type {Case} from '../cases/index.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {mailSender} from './publicReports.ts';

/** Tells each of a case's reporters, once, how it ended. Other kinds of case have none. */
export async function answerReporters(
  tx: Tx,
  deps: Deps,
  item: Case,
  {upheld, reportsSeen}: {upheld: boolean; reportsSeen?: number},
): Promise<void> {
  const outcome = upheld ? 'report_upheld' : 'report_dismissed';
  if (item.kind === 'public_report')
    await deps.queue.enqueue(tx, mailSender, {caseId: item.id, outcome});
  if (item.kind !== 'report') return;

  const reports = await tx
    .selectFrom('reports')
    .select('reporterId')
    .where('caseId', '=', item.id)
    .execute();
  if (reportsSeen !== undefined && reports.length > reportsSeen)
    throw new Refusal(moderationErrors.new_reports);
  for (const userId of new Set(reports.flatMap(({reporterId}) => reporterId ?? []))) {
    await sendNotice(tx, deps, {userId, kind: outcome});
  }
}
