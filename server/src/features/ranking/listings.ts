import {expressionBuilder, sql, type RawBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {DealBreakers} from '#contract/dealBreakers/endpoints';
import {CHOICE_FIELDS} from '#contract/discovery/choices';
import {anyId} from '../../services/database/anyId.ts';
import type {Db, Tables} from '../../services/database/database.ts';
import {columnRefs} from '../../services/database/json.ts';
import {hasShownPhoto, lastActiveOn} from '../members/index.ts';
import type {PackedIds} from './memory/ids.ts';
import type {Listing, Matchable} from './memory/listing.ts';
import type {AcquaintedViewer, Viewer} from './memory/viewer.ts';

const eb = expressionBuilder<Tables, 'profiles' | 'profileRevisions'>();

// Members are read as JSON, which Node parses several times faster than rows that hold arrays.
// Its type follows from these columns, so a field that is left out fails to compile.
const matchable = {
  ...columnRefs(eb, CHOICE_FIELDS),
  ...columnRefs(eb, ['gender', 'birthDate', 'hideAge', 'values', 'interests']),
  ...columnRefs(eb, ['cityId', 'lat', 'lng']),
  ...columnRefs(eb, ['seekingGender', 'ageMin', 'ageMax', 'maxDistanceKm', 'ownCountryOnly']),
  userId: eb.ref('profiles.userId'),
  dealBreakers: sql<DealBreakers>`
    coalesce((select rules from deal_breakers where user_id = profiles.user_id), '{}')`,
};

const listing: RawBuilder<Listing> = jsonBuildObject({
  ...matchable,
  ...columnRefs(eb, ['incognito', 'hiddenFromSearch', 'openToFriendship', 'hideLastActive']),
  number: sql<number>`profiles.number`,
  activeOn: lastActiveOn,
  verified: sql<boolean>`verified_at is not null`,
  hasPhotos: hasShownPhoto,
  joinedAt: sql<number>`floor(date_part('epoch', first_approved_at))`,
  boostedUntil: sql<number | null>`floor(date_part('epoch', boosted_until))`,
});

const asViewer: RawBuilder<Viewer> = jsonBuildObject({
  ...matchable,
  previousVisitAt: sql<number | null>`(
    select floor(date_part('epoch', previous_visit_at)) from users where id = profiles.user_id)`,
  blocked: packed(sql`
    select target_id from blocks where owner_id = profiles.user_id union all
    select owner_id from blocks where target_id = profiles.user_id`),
});

/** Whether a member appears in lists at all, for a query with `users` and `profiles` in scope. */
export const isListed = sql<boolean>`(
  users.status = 'active' and profiles.approved_revision_id is not null and not profiles.paused)`;

/** Listed members who meet the condition, in the order of their ids. */
export async function loadListings(
  db: Db,
  condition: RawBuilder<unknown>,
  limit: number | null = null,
): Promise<Listing[]> {
  // `offset 0` keeps the joins index probes. A merge join would read `users` from its start.
  const {rows} = await sql<{listing: Listing}>`
    select ${listing} as listing
    from profiles,
      lateral (select status, last_active_at from users where id = profiles.user_id offset 0) users,
      lateral (select * from profile_revisions where id = approved_revision_id offset 0) revision
    where ${isListed} and ${condition}
    order by profiles.user_id limit ${limit}`.execute(db);
  return rows.map(row => row.listing);
}

export function withIds(userIds: readonly string[]): RawBuilder<boolean> {
  return sql`profiles.user_id = ${anyId(userIds)}`;
}

function packed(ids: RawBuilder<unknown>): RawBuilder<PackedIds> {
  return sql`(select coalesce(encode(string_agg(uuid_send(id), ''), 'base64'), '') from (${ids}) ids (id))`;
}

export function matchableJson(
  userId: string,
  revision: 'latestRevisionId' | 'approvedRevisionId',
): RawBuilder<Matchable | null> {
  return sql`(
    select ${jsonBuildObject(matchable)} from profiles
    join profile_revisions on profile_revisions.id = ${eb.ref(`profiles.${revision}`)}
    where profiles.user_id = ${userId})`;
}

/** A member as they look for others: by their latest revision, approved or not. */
export function viewerJson(userId: string | RawBuilder<unknown>): RawBuilder<Viewer | null> {
  return sql`(
    select ${asViewer} from profiles
    join profile_revisions on profile_revisions.id = profiles.latest_revision_id
    where profiles.user_id = ${userId})`;
}

export async function withAcquaintances(db: Db, viewer: Viewer): Promise<AcquaintedViewer> {
  const ids = packed(sql`select owner_id from acquaintances where target_id = ${viewer.userId}`);
  const {rows} = await sql<{ids: PackedIds}>`select ${ids} as ids`.execute(db);
  return {...viewer, acquaintances: rows[0]!.ids};
}
