import {calendarOf, DAY_MS} from '#contract/common/calendar';
import type {Introduction, Reason} from '#contract/introductions/endpoints';
import {sharedItems} from '#contract/members/score';
import {INTERESTS} from '#contract/catalogue/ids';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {loadCards} from '../members/index.ts';
import {
  discoverCriteria,
  liveIndex,
  loadListings,
  meetingCriteria,
  todayAt,
  withIds,
  type Listing,
  type Viewer,
} from '../ranking/index.ts';

export function introductionsOf(db: Db, userId: string) {
  const side = (own: 'A' | 'B', other: 'A' | 'B') =>
    db
      .selectFrom('introductions')
      .select([`member${other} as memberId`, 'day', 'welcomedAt'])
      .where(`member${own}`, '=', userId);
  return db.selectFrom(side('A', 'B').unionAll(side('B', 'A')).as('own'));
}

function reasonFor(viewer: Viewer, member: Listing): Reason {
  return {
    goal: viewer.goal === member.goal ? member.goal : null,
    wantChildren: viewer.childrenWanted === 'yes' && member.childrenWanted === 'yes',
    interests: sharedItems(sharedItems(viewer.interests, member.interests), INTERESTS),
    sameTown: viewer.cityId === member.cityId,
  };
}

/**
 * Those of the member's own day who would be in their Discover now. The other's answer is never
 * read, so a pass cannot show.
 */
export async function loadIntroductions(
  deps: Deps,
  userId: string,
  timeZone: string,
): Promise<Introduction[]> {
  const {db, clock} = deps;
  const now = clock.now();
  const ownDate = calendarOf(timeZone);
  const day = ownDate(now);
  const recent = await introductionsOf(db, userId)
    .selectAll()
    .where('day', '>=', ownDate(later(now, -2 * DAY_MS)))
    .execute();
  const todays = recent
    .filter(row => (row.welcomedAt ? ownDate(row.welcomedAt) : row.day) === day)
    .map(row => row.memberId);
  if (todays.length === 0) return [];

  const {index, viewer} = await deps.use(liveIndex).openFor(userId);
  const fitting = meetingCriteria(index, viewer, discoverCriteria(viewer, todayAt(now)), todays);
  const [listings, cards] = await Promise.all([
    loadListings(db, withIds(fitting)),
    loadCards(db, deps, viewer, fitting),
  ]);
  return listings
    .flatMap(listing => {
      const member = cards.find(card => card.userId === listing.userId);
      if (!member || member.choice || member.wroteTo) return [];
      return {member, day, reason: reasonFor(viewer, listing)};
    })
    .sort((a, b) => b.member.score - a.member.score);
}
