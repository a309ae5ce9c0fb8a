import {sql} from 'kysely';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {overlapOf, scoreOf, sharedItems, type Tastes} from '#contract/members/score';
import type {MemberCard} from '#contract/members/views';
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
    .select(['users.id', 'displayName', 'gender', 'birthDate', 'city', ...TASTES])
    .select(['hideAge', 'hideLastActive', 'lastActiveAt', 'verifiedAt', mainPhoto.as('photo')])
    .where(sql<boolean>`users.id = any(${memberIds})`)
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
      age: row.hideAge ? null : ageOn(row.birthDate, today),
      city: row.city,
      goal: row.goal,
      score: scoreOf(overlapOf(viewer, row)),
      sharedValues: sharedItems(viewer.values, row.values),
      photo: row.photo && presentPhoto(deps, row.photo),
      lastActiveOn: row.hideLastActive ? null : warsawDate(row.lastActiveAt),
      verified: row.verifiedAt !== null,
      boosted: false,
    };
  });
}
