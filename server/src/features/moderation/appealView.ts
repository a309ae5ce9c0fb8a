import {sql} from 'kysely';
import type {CaseDetails} from '#contract/moderation/views';
import {isAboutPhoto} from '#contract/moderationNotices/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import type {Case} from '../cases/index.ts';
import {noticesWithAppeals, presentNotice, type NoticeRow} from '../moderationNotices/index.ts';
import {accountsSql} from '../sanctions/index.ts';
import {reportDetailsOf} from './decidedReports.ts';
import {isOwnCase} from './queue.ts';

/** The item of reports that led to the decision, if one did. */
function causeOf(db: Db, moderatorId: string, notice: NoticeRow) {
  // A suspension that was carried over was decided on an earlier account, or another of the mailbox.
  const carriedOver = notice.kind === 'suspended' && !notice.moderatorId && !notice.afterReport;
  return db
    .selectFrom('cases')
    .select(['id', 'kind'])
    .where('outcome', '=', 'upheld')
    .where(sql<boolean>`not ${isOwnCase(moderatorId)}`)
    .where(
      carriedOver
        ? sql<boolean>`id in (
            select id from cases
            where user_id = any(${accountsSql(notice.userId)}) and user_id <> ${notice.userId}
            union all
            select report_case_id from notices join users on users.id = notices.user_id
            where kind = 'suspended' and withdrawn_at is null
              and mailbox_of(email) = (select mailbox_of(email) from users where id = ${notice.userId}))`
        : sql<boolean>`id = ${notice.reportCaseId}`,
    )
    .orderBy('closedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The birth dates that the member gave before the present one, as far as any record shows. */
export async function earlierBirthDates(
  db: Db,
  userId: string,
  latest: OwnProfile | null,
): Promise<string[]> {
  if (!latest) return [];
  const {rows} = await sql<{given: string}>`
    select given from (
      select unnest(array[birth_date, former_birth_date])::text as given
      from profile_revisions where user_id = ${userId}
      union select profile->>'birthDate' from cases join reports on case_id = cases.id
      where user_id = any(${accountsSql(userId)})) dates
    where given <> ${latest.birthDate} order by given desc limit 5`.execute(db);
  return rows.map(row => row.given);
}

export async function appealDetails(
  deps: Deps,
  moderatorId: string,
  item: Case,
  latest: OwnProfile | null,
): Promise<CaseDetails> {
  const {db} = deps;
  const notice = await noticesWithAppeals(db)
    .where('appeals.caseId', '=', item.id)
    .executeTakeFirstOrThrow();
  const aboutPhoto = isAboutPhoto(notice.kind);
  const cause = await causeOf(db, moderatorId, notice);
  const reported = cause && (await reportDetailsOf(deps, cause));

  return {
    kind: 'appeal',
    text: notice.appealText!,
    notice: presentNotice(deps, notice),
    decidedByYou: notice.moderatorId === moderatorId,
    submitted: aboutPhoto ? null : latest,
    approved: aboutPhoto ? null : (latest?.approved ?? null),
    earlierBirthDates: await earlierBirthDates(db, notice.userId, latest),
    photos: latest?.photos.filter(photo => !aboutPhoto || photo.id === notice.subjectId) ?? [],
    reports: reported?.kind === 'report' ? reported.reports : [],
    publicReport: reported?.kind === 'public_report' ? reported : null,
  };
}
