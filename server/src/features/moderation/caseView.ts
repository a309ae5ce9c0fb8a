import {moderationErrors} from '#contract/moderation/errors';
import type {CaseDetails, CaseView} from '#contract/moderation/views';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import type {Case} from '../cases/index.ts';
import {selfieToReview} from '../verification/index.ts';
import {appealDetails, earlierBirthDates} from './appealView.ts';
import {requireOpenCase} from './claims.ts';
import {reportDetailsOf} from './decidedReports.ts';
import {loadMemberFile} from './memberFile.ts';
import {notesBeforeEdit} from './notes.ts';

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
      return {
        kind,
        submitted: latest,
        approved: latest.approved,
        photos: latest.photos,
        earlierBirthDates: await earlierBirthDates(deps.db, item.userId!, latest),
        notes: await notesBeforeEdit(deps, item.userId!),
      };
    case 'verification':
      return {kind, ...(await selfieToReview(deps.db, item.userId!))};
    case 'report':
    case 'public_report':
      return reportDetailsOf(deps, item);
    case 'appeal':
      return appealDetails(deps, moderatorId, item, latest);
    case 'signal':
      return {kind};
  }
}
