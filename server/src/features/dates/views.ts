import {sql, type InferResult, type RawBuilder} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import {DATE_LENGTH_MS, statusAt, type DateTab} from '#contract/dates/machine';
import {SHARE_LIFETIME_MS, shareExpiry} from '#contract/dateSafety/endpoints';
import type {DateSafety, DateView} from '#contract/dates/views';
import type {MemberRef} from '#contract/members/views';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound} from '../../services/refusal.ts';
import {isInTouch, presentMemberRef, seenMember} from '../members/index.ts';
import {roleIn} from './parties.ts';
import type {DateRow} from './tables.ts';

export const SHARE_PATH = '/share';

const partnerWouldAgain = (userId: string) => sql<boolean>`exists (
  select from date_safety where date_id = dates.id and user_id <> ${userId} and again offset 0)`;

/** Its proposer must not learn of the pass, so such a proposal is left to lapse out of sight. */
const isInDeclinedRequest = (userId: string) => sql<boolean>`exists (
  select from conversation_sides side where side.id = dates.conversation_id
    and side.user_id = ${userId} and requested_of = ${userId} and archived offset 0)`;

// Once for each member: two index ranges merge in order, where `or` would sort all of them.
const byMember = sql<DateRow & {memberId: string; partnerId: string}>`(
  select proposer_id as member_id, recipient_id as partner_id, * from dates
  union all select recipient_id, proposer_id, * from dates)`;

function datesOf(db: Db, userId: string) {
  return db
    .selectFrom(byMember.as('dates'))
    .leftJoin('dateSafety as own', join =>
      join.onRef('own.dateId', '=', 'dates.id').on('own.userId', '=', userId),
    )
    .selectAll('dates')
    .select(['shareToken', 'checkedInAt', 'met', 'again'])
    .select(partnerWouldAgain(userId).as('partnerWouldAgain'))
    .select(({ref}) => seenMember(userId, ref('dates.partnerId')).as('partner'))
    .where('memberId', '=', userId);
}
type Row = InferResult<ReturnType<typeof datesOf>>[number];

/** `tabOf(statusAt(date, now))` as a filter, so that the database can page a tab. */
export function underTab(tab: DateTab, now: Date): RawBuilder<boolean> {
  switch (tab) {
    case 'pending':
      return sql`(status = 'proposed' and starts_at > ${now})`;
    case 'upcoming':
      return sql`(status = 'accepted' and starts_at > ${later(now, -DATE_LENGTH_MS)})`;
    case 'past':
      return sql`not (${underTab('pending', now)} or ${underTab('upcoming', now)})`;
  }
}

export async function loadDate(db: Db, deps: Deps, userId: string, id: string): Promise<DateView> {
  const row = await datesOf(db, userId)
    .where('dates.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return present(deps, userId, row);
}

export async function datePage(
  deps: Deps,
  userId: string,
  {tab, awaiting, cursor}: {tab?: DateTab; awaiting?: 'check_in'; cursor?: string},
): Promise<Page<DateView>> {
  const now = deps.clock.now();
  // What was called off lies where that happened, and not above the dates that really took place.
  const at = tab === 'past' ? sql<Date>`least(starts_at, settled_at)` : sql<Date>`starts_at`;
  let dates = datesOf(deps.db, userId).select(at.as('at'));
  if (tab) dates = dates.where(underTab(tab, now));
  if (tab === 'pending') dates = dates.where(sql<boolean>`not ${isInDeclinedRequest(userId)}`);
  if (awaiting) {
    dates = dates
      .where('startsAt', '>', later(now, -SHARE_LIFETIME_MS))
      .where('shareToken', 'is not', null)
      .where('checkedInAt', 'is', null);
  }
  const {items, nextCursor} = await pageByTime(
    deps,
    {
      list: `dates ${tab} ${awaiting} ${userId}`,
      cursor,
      earliestFirst: tab === 'pending' || tab === 'upcoming' || !!awaiting,
    },
    dates,
  );
  return {items: items.map(row => present(deps, userId, row)), nextCursor};
}

export async function allDates(deps: Deps, userId: string): Promise<DateView[]> {
  const rows = await datesOf(deps.db, userId).orderBy('startsAt').execute();
  return rows.map(row => present(deps, userId, row));
}

function present(deps: Deps, userId: string, row: Row): DateView {
  const partner = presentMemberRef(deps, row.partnerId, row.partner);
  return {
    id: row.id,
    conversationId: row.conversationId,
    partner,
    role: roleIn(row, userId),
    status: statusAt(row, deps.clock.now()),
    startsAt: row.startsAt.toISOString(),
    place: row.place,
    note: row.note,
    warning: (row.recipientId === userId && row.warning) || undefined,
    folded: (row.recipientId === userId && row.folded) || undefined,
    highlighted: row.highlighted,
    safety: row.acceptedAt && presentSafety(deps, row, partner),
  };
}

function presentSafety({settings, clock}: Deps, row: Row, partner: MemberRef): DateSafety {
  const expiresAt = shareExpiry(row.startsAt);
  const shared = row.shareToken !== null && expiresAt > clock.now();
  return {
    share: shared
      ? {
          url: `${settings.publicUrl}${SHARE_PATH}/${row.shareToken}`,
          expiresAt: expiresAt.toISOString(),
        }
      : null,
    checkedInAt: row.checkedInAt?.toISOString() ?? null,
    feedback: row.met === null ? null : {met: row.met, again: row.again === true},
    mutualYes: row.again === true && row.partnerWouldAgain && isInTouch(partner.state),
  };
}
