import {sql} from 'kysely';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {overlapOf, SCORED_VIEWS, scoreOf, sharedItems, type Tastes} from '#contract/members/score';
import type {MemberCard} from '#contract/members/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/index.ts';
import {distanceKm, type Point} from '../towns/index.ts';
import {choiceOf, hasWrittenTo} from './choice.ts';
import {quoteOf} from './quote.ts';
import {isResting, lastActiveOn} from './resting.ts';
import {mainPhoto} from './shownPhotos.ts';
import {visibleTo} from './visibility.ts';

const TASTES = ['values', 'interests', 'goal', ...SCORED_VIEWS] as const;

export interface Viewer extends Tastes, Point {
  userId: string;
}

/** A viewer is scored by their latest revision, approved or not. */
export function loadViewer(db: Db, userId: string): Promise<Viewer> {
  return db
    .selectFrom('profiles')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select(['profiles.userId', 'lat', 'lng', ...TASTES])
    .where('profiles.userId', '=', userId)
    .executeTakeFirstOrThrow();
}

const shownBirthDate = sql<string | null>`case when not hide_age then birth_date end`;
const shownLastActiveOn = sql<
  string | null
>`case when not hide_last_active then ${lastActiveOn} end`;

/** Only a plain yes against a plain no. Both answers are on the profiles for anyone to read. */
function childrenClash({childrenWanted: mine}: Tastes, {childrenWanted: theirs}: Tastes) {
  return (mine === 'yes' && theirs === 'no') || (mine === 'no' && theirs === 'yes') ? theirs : null;
}

/** Cards in the order of `memberIds`, leaving out anyone whom the viewer may not see. */
export async function loadCards(
  db: Db,
  deps: Deps,
  viewer: Viewer,
  memberIds: string[],
): Promise<MemberCard[]> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.approvedRevisionId')
    .select(['users.id', 'displayName', 'gender', 'city', 'lat', 'lng', 'verifiedAt', ...TASTES])
    .select([
      'occupation',
      'bio',
      'prompts',
      shownBirthDate.as('birthDate'),
      shownLastActiveOn.as('lastActiveOn'),
      isResting(deps.clock.now()).as('resting'),
      hasWrittenTo(viewer.userId, sql.ref('users.id')).as('wroteTo'),
      mainPhoto.as('photo'),
      choiceOf(viewer.userId, sql.ref('users.id')).as('choice'),
    ])
    .where('users.id', '=', anyId(memberIds))
    .where(visibleTo(viewer.userId))
    .execute();
  const byId = new Map(rows.map(row => [row.id, row]));
  const today = warsawDate(deps.clock.now());

  return memberIds.flatMap(userId => {
    const row = byId.get(userId);
    if (!row) return [];
    return {
      userId,
      displayName: row.displayName,
      gender: row.gender,
      age: row.birthDate === null ? null : ageOn(row.birthDate, today),
      city: row.city,
      occupation: row.occupation,
      goal: row.goal,
      score: scoreOf(overlapOf(viewer, row)),
      sharedValues: sharedItems(viewer.values, row.values),
      sharedInterests: sharedItems(viewer.interests, row.interests),
      bothWantChildren: viewer.childrenWanted === 'yes' && row.childrenWanted === 'yes',
      quote: quoteOf(row),
      photo: row.photo && presentPhoto(deps, row.photo),
      lastActiveOn: row.lastActiveOn,
      verified: row.verifiedAt !== null,
      boosted: false,
      distanceKm: Math.round(distanceKm(viewer, row)),
      childrenClash: childrenClash(viewer, row),
      // The mark would tell when someone who hides that was last here.
      resting: row.resting && row.lastActiveOn !== null,
      wroteTo: row.wroteTo,
      choice: row.choice,
    };
  });
}
