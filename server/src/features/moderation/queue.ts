import {sql, type RawBuilder} from 'kysely';
import type {QueueView} from '#contract/moderation/queue';
import {CASE_KINDS, type CaseKind} from '#contract/moderation/views';
import type {ReportReason} from '#contract/moderation/reasons';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';

const PAGE_SIZE = 50;

type Position = [priority: number, openedAt: string, arrival: number];

/** A case is a moderator's own when it is about them, or holds a report that they made. */
export function isOwnCase(moderatorId: string): RawBuilder<boolean> {
  return sql`(cases.user_id is not distinct from ${moderatorId} or cases.id in (
    select case_id from reports where reporter_id = ${moderatorId}))`;
}

export function latestNameOf(userId: string): RawBuilder<string | null> {
  return sql`(select display_name from profiles
    join profile_revisions on profile_revisions.id = profiles.latest_revision_id
    where profiles.user_id = ${sql.ref(userId)})`;
}

export const reportReasons = sql<ReportReason[]>`case kind
  when 'report' then array(select reason from reports where case_id = cases.id order by created_at)
  when 'public_report' then array(select reason from public_reports where case_id = cases.id)
  else '{}' end`;

export async function loadQueue(
  {db, clock, signer}: Deps,
  moderatorId: string,
  {kind, cursor}: {kind?: CaseKind; cursor?: string},
): Promise<QueueView> {
  const list = `queue:${moderatorId}:${kind}`;
  const after = readCursor<Position>(signer, list, cursor);
  const open = db
    .selectFrom('cases')
    .where('closedAt', 'is', null)
    .where(sql<boolean>`not ${isOwnCase(moderatorId)}`);

  let page = open
    .select(['id', 'kind', 'userId', 'priority', 'openedAt', 'arrival'])
    .select([
      latestNameOf('cases.userId').as('displayName'),
      sql<boolean>`kind = 'profile' and (
        select first_approved_at is not null from profiles where user_id = cases.user_id) is true`.as(
        'isEdit',
      ),
      reportReasons.as('reportReasons'),
      sql<boolean>`(claimed_by <> ${moderatorId} and claimed_until > ${clock.now()}) is true`.as(
        'claimedByOther',
      ),
    ])
    .orderBy('priority')
    .orderBy('openedAt')
    .orderBy('arrival')
    .limit(PAGE_SIZE + 1);
  if (kind) page = page.where('kind', '=', kind);
  if (after) page = page.where(sql<boolean>`(priority, opened_at, arrival) > (${sql.join(after)})`);

  const [rows, totals] = await Promise.all([
    page.execute(),
    open
      .select(({fn}) => [
        'kind',
        fn.countAll<number>().as('count'),
        fn.min('openedAt').as('oldest'),
      ])
      .groupBy('kind')
      .orderBy('oldest')
      .execute(),
  ]);
  const {items, nextCursor} = toPage(signer, list, rows, PAGE_SIZE, row => [
    row.priority,
    row.openedAt,
    row.arrival,
  ]);
  const countOf = (each: CaseKind) => totals.find(total => total.kind === each)?.count ?? 0;

  return {
    items: items.map(row => ({
      ...row,
      urgent: row.priority === 0,
      openedAt: row.openedAt.toISOString(),
    })),
    nextCursor,
    counts: Object.fromEntries(
      CASE_KINDS.map(each => [each, countOf(each)]),
    ) as QueueView['counts'],
    oldestOpenedAt: totals[0]?.oldest.toISOString() ?? null,
  };
}
