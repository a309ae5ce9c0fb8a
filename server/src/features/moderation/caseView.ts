import {moderationErrors} from '#contract/moderation/errors';
import type {CaseDetails, CaseView} from '#contract/moderation/views';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import type {Case} from '../cases/index.ts';
import {noticesWithAppeals, presentNotice} from '../moderationNotices/index.ts';
import {reportsIn} from '../reports/index.ts';
import {accountsOf} from '../sanctions/index.ts';
import {selfieToReview} from '../verification/index.ts';
import {requireOpenCase} from './claims.ts';
import {loadMemberFile} from './memberFile.ts';

const CASES_BEHIND_AN_APPEAL = 3;

export async function loadCase(deps: Deps, moderatorId: string, id: string): Promise<CaseView> {
  const item = await requireOpenCase(deps.db, moderatorId, id);
  const member = item.currentUserId
    ? await loadMemberFile(deps, moderatorId, item.currentUserId)
    : null;
  return {
    id,
    openedAt: item.openedAt.toISOString(),
    member: member?.file ?? null,
    details: await detailsOf(deps, moderatorId, item, member?.latest ?? null),
  };
}

async function detailsOf(
  deps: Deps,
  moderatorId: string,
  item: Case,
  latest: OwnProfile | null,
): Promise<CaseDetails> {
  const {kind} = item;
  switch (kind) {
    case 'profile':
      if (!latest) throw new Refusal(moderationErrors.already_decided);
      return {kind, submitted: latest, approved: latest.approved, photos: latest.photos};
    case 'verification':
      return {kind, ...(await selfieToReview(deps.db, item.userId!))};
    case 'report':
      return {kind, reports: await reportsIn(deps, [item.id])};
    case 'public_report': {
      const report = deps.db.selectFrom('publicReports').selectAll().where('caseId', '=', item.id);
      return {kind, ...(await report.executeTakeFirstOrThrow())};
    }
    case 'appeal':
      return appealDetails(deps, moderatorId, item, latest);
    case 'signal':
      return {kind};
  }
}

async function appealDetails(
  deps: Deps,
  moderatorId: string,
  item: Case,
  latest: OwnProfile | null,
): Promise<CaseDetails> {
  const {db} = deps;
  const notice = await noticesWithAppeals(db)
    .where('appeals.caseId', '=', item.id)
    .executeTakeFirstOrThrow();
  const aboutPhoto = notice.kind === 'photo_rejected';
  const isSanction = notice.kind === 'suspended' || notice.kind === 'taken_down';
  const reportCases = isSanction
    ? await db
        .selectFrom('cases')
        .select('id')
        .where('userId', 'in', await accountsOf(db, notice.userId))
        .where('kind', '=', 'report')
        .orderBy('openedAt', 'desc')
        .limit(CASES_BEHIND_AN_APPEAL)
        .execute()
    : [];

  return {
    kind: 'appeal',
    text: notice.appealText!,
    notice: presentNotice(deps, notice),
    decidedByYou: notice.moderatorId === moderatorId,
    submitted: aboutPhoto ? null : latest,
    photos: latest?.photos.filter(photo => !aboutPhoto || photo.id === notice.subjectId) ?? [],
    reports: await reportsIn(
      deps,
      reportCases.map(({id}) => id),
    ),
  };
}
