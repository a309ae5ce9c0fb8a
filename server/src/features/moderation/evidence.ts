import type {Page} from '#contract/common/endpoint';
import {moderationErrors} from '#contract/moderation/errors';
import type {EvidenceMessage} from '#contract/moderation/views';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {pageOfEvidence} from '../reports/index.ts';
import {isOwnCase} from './queue.ts';

export async function readEvidence(
  deps: Deps,
  moderatorId: string,
  reportId: string,
  query: {before?: number; cursor?: string},
): Promise<Page<EvidenceMessage & {position: number}>> {
  const {own} = await deps.db
    .selectFrom('cases')
    .innerJoin('reports as report', 'report.caseId', 'cases.id')
    .select(isOwnCase(moderatorId).as('own'))
    .where('report.id', '=', reportId)
    .executeTakeFirstOrThrow(notFound);
  if (own) throw new Refusal(moderationErrors.own_case);
  return pageOfEvidence(deps, reportId, query);
}
