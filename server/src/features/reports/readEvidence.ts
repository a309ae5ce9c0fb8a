import {sql, type Selectable} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {EvidenceMessage, ReportView} from '#contract/moderation/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Db, Tables} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {presentPrivatePhoto} from '../photos/index.ts';

const PAGE_SIZE = 40;
/** Further reports of an item come without messages, which are then read on request. */
const REPORTS_WITH_MESSAGES = 5;

type PlacedMessage = EvidenceMessage & {position: number};

const latestFirst = (db: Db, reportId: string) =>
  db
    .selectFrom('evidenceMessages')
    .selectAll()
    .where('reportId', '=', reportId)
    .orderBy('position', 'desc');

function presentMessage({
  position,
  fromReported,
  kind,
  text,
  sentAt,
}: Selectable<Tables['evidenceMessages']>): PlacedMessage {
  return {position, fromReported, kind, text, sentAt: sentAt.toISOString()};
}

/** The reports of these cases, oldest first, without their authors. */
export async function reportsIn(deps: Deps, caseIds: string[]): Promise<ReportView[]> {
  const rows = await deps.db
    .selectFrom('reports')
    .select(['id', 'reason', 'text', 'createdAt', 'profile', 'photos'])
    .select(
      sql<number>`(select coalesce(max(position) + 1, 0) from evidence_messages where report_id = reports.id)`.as(
        'frozen',
      ),
    )
    .where(sql<boolean>`case_id = ${anyId(caseIds)}`)
    .orderBy('createdAt')
    .execute();
  const opened = rows.filter(({frozen}) => frozen > 0).slice(0, REPORTS_WITH_MESSAGES);

  return Promise.all(
    rows.map(async row => {
      const latest = opened.includes(row)
        ? await latestFirst(deps.db, row.id).limit(PAGE_SIZE).execute()
        : [];
      return {
        ...row,
        createdAt: row.createdAt.toISOString(),
        photos: row.photos.map(photo => presentPrivatePhoto(deps, photo)),
        messages: latest.toReversed().map(presentMessage),
        earlierMessages: row.frozen - latest.length,
      };
    }),
  );
}

export async function pageOfEvidence(
  {db, signer}: Deps,
  reportId: string,
  {before, cursor}: {before?: number; cursor?: string},
): Promise<Page<PlacedMessage>> {
  const list = `evidence:${reportId}`;
  const end = readCursor<number>(signer, list, cursor) ?? before;
  const rows = await latestFirst(db, reportId)
    .$if(end !== undefined, query => query.where('position', '<', end!))
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(signer, list, rows.map(presentMessage), PAGE_SIZE, row => row.position);
}
