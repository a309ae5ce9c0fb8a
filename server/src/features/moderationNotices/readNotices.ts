import {sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import {DAY_MS} from '#contract/common/calendar';
import type {Page} from '#contract/common/endpoint';
import {
  APPEAL_DAYS,
  isRestriction,
  type Notice,
  type SuspensionView,
} from '#contract/moderationNotices/endpoints';
import {later} from '../../services/clock.ts';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';

const PAGE_SIZE = 30;

export const noticesWithAppeals = (db: Db) =>
  db
    .selectFrom('notices')
    .leftJoin('appeals', 'appeals.noticeId', 'notices.id')
    .selectAll('notices')
    .select([
      'appeals.status as appealStatus',
      'appeals.text as appealText',
      'appeals.answer as appealAnswer',
    ])
    .select(({selectFrom}) =>
      selectFrom('reports')
        .select(({ref}) =>
          jsonBuildObject({
            reason: ref('reports.reason'),
            displayName: ref('knownAs'),
            sentAt: ref('reports.createdAt'),
          }).as('report'),
        )
        .whereRef('reports.id', '=', 'notices.subjectId')
        .as('report'),
    );

export type NoticeRow = Awaited<
  ReturnType<ReturnType<typeof noticesWithAppeals>['executeTakeFirstOrThrow']>
>;

export function presentNotice({clock}: Deps, row: NoticeRow): Notice {
  const {id, kind, reason, note, afterReport, aboutUserId, createdAt, report} = row;
  // A suspension has no end, so neither has the time to appeal against it.
  const inTime = kind === 'suspended' || clock.now() < later(createdAt, APPEAL_DAYS * DAY_MS);
  const appealable = isRestriction(kind) && row.withdrawnAt === null && inTime;
  return {
    id,
    kind,
    reason,
    note,
    afterReport,
    aboutUserId,
    createdAt: createdAt.toISOString(),
    read: row.readAt !== null,
    withdrawn: row.withdrawnAt !== null,
    report: report ? {...report, sentAt: new Date(report.sentAt).toISOString()} : undefined,
    appeal: row.appealStatus ?? (appealable ? 'possible' : null),
  };
}

export async function listNoticesOf(
  deps: Deps,
  userId: string,
  cursor?: string,
): Promise<Page<Notice>> {
  const list = `notices:${userId}`;
  const before = readCursor<number>(deps.signer, list, cursor);
  const rows = await noticesWithAppeals(deps.db)
    .where('userId', '=', userId)
    .$if(before !== undefined, query => query.where('arrival', '<', before!))
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(deps.signer, list, rows, PAGE_SIZE, row => row.arrival);
  return {...page, items: page.items.map(row => presentNotice(deps, row))};
}

export async function markRead({db, clock}: Deps, userId: string, ids: string[]): Promise<void> {
  await db
    .updateTable('notices')
    .set({readAt: clock.now()})
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(sql<boolean>`id = ${anyId(ids)}`)
    .execute();
}

/** The notice of the member's suspension or take-down, while that still holds. */
export function noticeInForce(
  db: Db,
  userId: string,
  kind: 'suspended' | 'taken_down',
): Promise<NoticeRow | undefined> {
  return noticesWithAppeals(db)
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('withdrawnAt', 'is', null)
    .executeTakeFirst();
}

export async function suspensionOf(deps: Deps, userId: string): Promise<SuspensionView> {
  const row = await noticeInForce(deps.db, userId, 'suspended');
  return {notice: row ? presentNotice(deps, row) : null, appealAnswer: row?.appealAnswer ?? null};
}

export async function wasWarnedOf(db: Db, userId: string, aboutUserId: string): Promise<boolean> {
  const warning = await db
    .selectFrom('notices')
    .select('id')
    .where('aboutUserId', '=', aboutUserId)
    .where('kind', '=', 'scam_contact')
    .where('withdrawnAt', 'is', null)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return warning !== undefined;
}
