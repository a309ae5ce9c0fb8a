import {sql} from 'kysely';
import type {Goal, Value} from '#contract/catalogue/ids';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {overlapOf, scoreOf, sharedItems, type Tastes} from '#contract/members/score';
import type {MemberCard} from '#contract/members/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/signedUrls.ts';
import {mainPhoto} from './mainPhoto.ts';
import {visibleTo} from './visibility.ts';

const TASTES = ['values', 'interests', 'goal', 'religion', 'childrenWanted', 'smoking'] as const;

export interface Viewer extends Tastes {
  userId: string;
}

/** A viewer is scored by their latest revision, approved or not. */
export function loadViewer(db: Db, userId: string): Promise<Viewer> {
  return db
    .selectFrom('profiles')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select(['profiles.userId', ...TASTES])
    .where('profiles.userId', '=', userId)
    .executeTakeFirstOrThrow();
}

interface CardRow extends Tastes, Pick<MemberCard, 'displayName' | 'gender' | 'city' | 'verified'> {
  id: string;
  goal: Goal;
  values: Value[];
  /** Null where the member hides them. */
  birthDate: string | null;
  lastActiveOn: string | null;
  photo: {id: string; blurhash: string} | null;
}

/** Cards in the order of `memberIds`, leaving out anyone whom the viewer may not see. */
export async function loadCards(
  db: Db,
  deps: Deps,
  viewer: Viewer,
  memberIds: string[],
): Promise<MemberCard[]> {
  // One JSON value, which costs Node far less than twenty rows that hold arrays.
  const {rows} = await sql<{cards: CardRow[] | null}>`
    select json_agg(card) as cards from (
      select users.id, display_name as "displayName", gender, city, "values", interests, goal,
        religion, children_wanted as "childrenWanted", smoking,
        case when not hide_age then birth_date end as "birthDate",
        case when not hide_last_active
          then date(last_active_at at time zone 'Europe/Warsaw') end as "lastActiveOn",
        verified_at is not null as verified, ${mainPhoto} as photo
      from users
      join profiles on profiles.user_id = users.id
      join profile_revisions on profile_revisions.id = profiles.approved_revision_id
      where users.id = ${anyId(memberIds)} and ${visibleTo(viewer.userId)}
    ) card`.execute(db);
  const byId = new Map(rows[0]?.cards?.map(row => [row.id, row]));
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
      goal: row.goal,
      score: scoreOf(overlapOf(viewer, row)),
      sharedValues: sharedItems(viewer.values, row.values),
      photo: row.photo && presentPhoto(deps, row.photo),
      lastActiveOn: row.lastActiveOn,
      verified: row.verified,
      boosted: false,
    };
  });
}
