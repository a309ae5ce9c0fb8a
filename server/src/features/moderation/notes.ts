import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import {moderationErrors} from '#contract/moderation/errors';
import type {MemberNote} from '#contract/moderation/views';
import {RESTRICTIONS, type NoticeKind} from '#contract/moderationNotices/endpoints';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {Refusal} from '../../services/refusal.ts';
import {noticesWithAppeals, presentNotice, type NoticeRow} from '../moderationNotices/index.ts';

const PAGE_SIZE = 10;
const BEFORE_AN_EDIT = 8;

// Never the answers to the member's own reports, which would give a reporter away.
const AGAINST_MEMBER: NoticeKind[] = [...RESTRICTIONS, 'selfie_rejected'];

const notesOn = (db: Db, userId: string) =>
  noticesWithAppeals(db)
    .where('userId', '=', userId)
    .where('kind', 'in', AGAINST_MEMBER)
    .orderBy('arrival', 'desc');

function presentNote(deps: Deps, row: NoticeRow): MemberNote {
  return {...presentNotice(deps, row), appealText: row.appealText, appealAnswer: row.appealAnswer};
}

export async function listNotes(
  deps: Deps,
  moderatorId: string,
  userId: string,
  cursor?: string,
): Promise<Page<MemberNote>> {
  if (userId === moderatorId) throw new Refusal(moderationErrors.own_case);
  const list = `notes:${moderatorId}:${userId}`;
  const before = readCursor<number>(deps.signer, list, cursor);
  const rows = await notesOn(deps.db, userId)
    .$if(before !== undefined, query => query.where('arrival', '<', before!))
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(deps.signer, list, rows, PAGE_SIZE, row => row.arrival);
  return {...page, items: page.items.map(row => presentNote(deps, row))};
}

/** What was held against the profile since the last edit that passed, and was not undone. */
export async function notesBeforeEdit(deps: Deps, userId: string): Promise<MemberNote[]> {
  // From the edit and not its approval, so that a photo rejected with that approval counts.
  const since = sql<Date>`coalesce(
    (select revision.created_at from profiles
      join profile_revisions revision on revision.id = approved_revision_id
      where profiles.user_id = ${userId}),
    (select max(at) from audit_log where user_id = ${userId} and action = 'profile_approved'),
    '-infinity')`;
  const stands = sql<boolean>`case kind
    when 'suspended' then false
    when 'selfie_rejected' then false
    when 'taken_down' then (select taken_down_at is not null from profiles where user_id = ${userId})
    else appeals.status is distinct from 'accepted' and not exists (
      select from photos where id = subject_id and review_status = 'approved') end`;
  const rows = await notesOn(deps.db, userId)
    .where('createdAt', '>=', since)
    .where(stands)
    .limit(BEFORE_AN_EDIT)
    .execute();
  return rows.map(row => presentNote(deps, row));
}
