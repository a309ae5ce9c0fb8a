import {sql, type RawBuilder} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import type {PackedIds} from './memory/ids.ts';
import type {AcquaintedViewer, Listing, Viewer} from './memory/listing.ts';

// Members are read as JSON, which Node parses several times faster than rows that hold arrays.
const matchable = sql`
  profiles.user_id as "userId", gender, birth_date as "birthDate", hide_age as "hideAge",
  city_id as "cityId", lat, lng, goal, "values", interests,
  religion, children_wanted as "childrenWanted", smoking,
  marital_status as "maritalStatus", has_children as "hasChildren",
  marriage_timing as "marriageTiming", relocation, faith_practice as "faithPractice",
  seeking_gender as "seekingGender", age_min as "ageMin", age_max as "ageMax",
  max_distance_km as "maxDistanceKm",
  coalesce((select rules from deal_breakers where user_id = profiles.user_id), '{}') as "dealBreakers"`;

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
  const {rows} = await sql<{listings: Listing[] | null}>`
    select json_agg(listing) as listings from (
      select ${matchable}, incognito, verified_at is not null as verified,
        hidden_from_search as "hiddenFromSearch", open_to_friendship as "openToFriendship",
        floor(date_part('epoch', first_approved_at)) as "joinedAt",
        floor(date_part('epoch', boosted_until)) as "boostedUntil",
        exists (select from photos where user_id = profiles.user_id
          and position is not null and review_status = 'approved' offset 0) as "hasPhotos"
      from profiles,
        lateral (select status from users where id = profiles.user_id offset 0) users,
        lateral (select * from profile_revisions where id = approved_revision_id offset 0) revision
      where ${isListed} and ${condition}
      order by profiles.user_id limit ${limit}
    ) listing`.execute(db);
  return rows[0]?.listings ?? [];
}

export function withIds(userIds: readonly string[]): RawBuilder<boolean> {
  return sql`profiles.user_id = ${anyId(userIds)}`;
}

function packed(ids: RawBuilder<unknown>): RawBuilder<PackedIds> {
  return sql`(select coalesce(encode(string_agg(uuid_send(id), ''), 'base64'), '') from (${ids}) ids (id))`;
}

/** A member as they look for others: by their latest revision, approved or not. */
export function viewerJson(userId: string | RawBuilder<unknown>): RawBuilder<Viewer | null> {
  return sql`(
    select to_json(viewer) from (
      select ${matchable},
        ${packed(sql`
          select target_id from blocks where owner_id = profiles.user_id union all
          select owner_id from blocks where target_id = profiles.user_id`)} as blocked
      from profiles
      join profile_revisions on profile_revisions.id = profiles.latest_revision_id
      where profiles.user_id = ${userId}
    ) viewer)`;
}

export async function withAcquaintances(db: Db, viewer: Viewer): Promise<AcquaintedViewer> {
  const ids = packed(sql`select owner_id from acquaintances where target_id = ${viewer.userId}`);
  const {rows} = await sql<{ids: PackedIds}>`select ${ids} as ids`.execute(db);
  return {...viewer, acquaintances: rows[0]!.ids};
}
