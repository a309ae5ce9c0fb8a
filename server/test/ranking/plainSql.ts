import {sql, type RawBuilder} from 'kysely';
import {INTERESTS, VALUES} from '#contract/catalogue/ids';
import {
  CHOICE_FIELDS,
  SINGLE_CHOICE_FIELDS,
  type SingleChoiceField,
} from '#contract/discovery/choices';
import type {DealBreakers} from '#contract/dealBreakers/endpoints';
import type {SearchRequest} from '#contract/discovery/endpoints';
import {allTowns, townById} from '../../src/features/towns/index.ts';
import type {Db} from '../../src/services/database/database.ts';

// The rules of the lists, written a second time as ordinary SQL that shares no code with the index.
// It is the tests' oracle and the benchmark's baseline.

function numbered(ids: RawBuilder<unknown>, catalogue: readonly string[]) {
  const list = sql.lit(`{${catalogue.join(',')}}`);
  return sql`array(select array_position(${list}::text[], id) from unnest(${ids}) id)`;
}

function profilesBy(revision: 'approvedRevisionId' | 'latestRevisionId') {
  return sql`
    select profiles.user_id, gender, birth_date, hide_age, city_id, lat, lng,
      ${numbered(sql`"values"`, VALUES)} as value_ids, ${numbered(sql`interests`, INTERESTS)} as interest_ids,
      ${sql.join(CHOICE_FIELDS.map(field => sql.ref(field)))},
      seeking_gender, age_min, age_max, max_distance_km, rules, hidden_from_search,
      own_country_only, hide_last_active, date(last_active_at at time zone 'Europe/Warsaw') as active_on,
      open_to_friendship, incognito, verified_at, first_approved_at, boosted_until,
      exists (select from photos where user_id = profiles.user_id
        and review_status = 'approved' and position is not null) as has_photos
    from profiles
    join users on users.id = profiles.user_id
    join profile_revisions on profile_revisions.id = ${sql.ref(revision)}
    left join deal_breakers on deal_breakers.user_id = profiles.user_id`;
}

/** One row for each approved profile. */
export const approvedProfiles = sql`${profilesBy('approvedRevisionId')}
  where status = 'active' and taken_down_at is null and not paused`;

interface Point {
  lat: number;
  lng: number;
}

export interface PlainViewer extends Point, Record<SingleChoiceField, string | null> {
  userId: string;
  gender: string;
  languages: string[];
  valueIds: number[];
  interestIds: number[];
  seekingGender: string[];
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number | null;
  cityId: string;
  ownCountryOnly: boolean;
  rules: DealBreakers | null;
  youngest: number;
  oldest: number;
  now: Date;
  today: string;
}

const bandStart = sql`(date_part('year', birth_date)::int / 5 * 5)`;

export async function plainViewer(db: Db, userId: string, now: Date): Promise<PlainViewer> {
  const age = sql`date_part('year', age(today, birth_date))`;
  const {rows} = await sql<PlainViewer>`
    select viewer.*, today,
      case when hide_age then date_part('year', today) - ${bandStart} - 5 else ${age} end as youngest,
      case when hide_age then date_part('year', today) - ${bandStart} else ${age} end as oldest
    from (${profilesBy('latestRevisionId')} where profiles.user_id = ${userId}) viewer,
      cast(${now}::timestamptz at time zone 'Europe/Warsaw' as date) today`.execute(db);
  return {...rows[0]!, now};
}

function within({lat, lng}: Point, km: number) {
  const latSpan = km / 111;
  const lngSpan = latSpan / Math.cos(((Math.abs(lat) + latSpan) * Math.PI) / 180);
  return sql`(lat between ${lat - latSpan} and ${lat + latSpan}
    and lng between ${lng - lngSpan} and ${lng + lngSpan}
    and 2 * 6371 * asin(sqrt(sin(radians(lat - ${lat}) / 2) ^ 2
      + cos(radians(${lat})) * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2)) <= ${km})`;
}

function aged({today}: PlainViewer, min = 0, max = 200) {
  const yearsAgo = (years: number) =>
    sql`(${today}::date - make_interval(years => ${years}))::date`;
  const year = Number(today.slice(0, 4));
  return sql`birth_date between ${yearsAgo(max + 6)} and ${yearsAgo(min - 6)} and case
    when hide_age then ${bandStart} between ${year - max - 5} and ${year - min}
    else birth_date > ${yearsAgo(max + 1)} and birth_date <= ${yearsAgo(min)} end`;
}

function languagesFit({rules, languages}: PlainViewer) {
  const mine = rules?.languages;
  const theirs = sql`rules -> 'languages'`;
  return [
    mine &&
      sql`(languages && ${mine.accepted}::text[] or languages = '{}' and ${mine.acceptUnanswered})`,
    languages.length === 0
      ? sql`(${theirs} -> 'acceptUnanswered' = 'true') is not false`
      : sql`(${theirs} -> 'accepted' ?| ${languages}::text[]) is not false`,
  ];
}

function fitsBothWays(viewer: PlainViewer) {
  const mine = SINGLE_CHOICE_FIELDS.flatMap(field => {
    const rule = viewer.rules?.[field];
    return rule
      ? sql`coalesce(${sql.ref(field)} = any(${rule.accepted}), ${rule.acceptUnanswered})`
      : [];
  });
  const theirs = SINGLE_CHOICE_FIELDS.map(field => {
    const rule = sql`rules -> ${sql.lit(field)}`;
    return viewer[field] === null
      ? sql`(${rule} -> 'acceptUnanswered' = 'true') is not false`
      : sql`(${rule} -> 'accepted' ? ${viewer[field]}) is not false`;
  });
  return [
    sql`gender = any(${viewer.seekingGender}) and ${viewer.gender} = any(seeking_gender)`,
    sql`(rules is null or ${sql.join(theirs, sql` and `)})`,
    ...mine,
    ...languagesFit(viewer),
  ];
}

function searchConditions(viewer: PlainViewer, request: SearchRequest) {
  const {cityId, distanceKm, origin, values = [], interests = []} = request;
  const centre = cityId ? townById(cityId)! : (origin ?? viewer);
  const numbers = (ids: string[], all: readonly string[]) => ids.map(id => all.indexOf(id) + 1);
  return [
    ...fitsBothWays(viewer),
    aged(viewer, request.ageMin, request.ageMax),
    sql`not hidden_from_search`,
    distanceKm ? within(centre, distanceKm) : cityId && sql`city_id = ${cityId}`,
    values.length > 0 && sql`value_ids && ${numbers(values, VALUES)}`,
    interests.length > 0 && sql`interest_ids && ${numbers(interests, INTERESTS)}`,
    request.languages?.length && sql`languages && ${request.languages}::text[]`,
    request.country && inCountry(request.country),
    request.hasPhotos && sql`has_photos`,
    request.verified && sql`verified_at is not null`,
    request.activeWithinDays &&
      sql`not hide_last_active and active_on >= ${viewer.today}::date - ${request.activeWithinDays}::int`,
    ...(['gender', ...SINGLE_CHOICE_FIELDS] as const).map(
      field => request[field]?.length && sql`${sql.ref(field)} = any(${request[field]})`,
    ),
  ];
}

export type List = 'best' | 'newest' | 'friends' | SearchRequest;

function inCountry(country: string) {
  const towns = allTowns().filter(town => town.country === country);
  return sql`city_id in (select unnest(${towns.map(town => town.id)}::text[]))`;
}

function conditionsOf(viewer: PlainViewer, list: List) {
  if (typeof list === 'object') return searchConditions(viewer, list);
  const around = [
    viewer.maxDistanceKm && within(viewer, viewer.maxDistanceKm),
    viewer.ownCountryOnly && inCountry(townById(viewer.cityId)!.country),
    sql`active_on >= ${viewer.today}::date - 30`,
  ];
  if (list === 'friends') return [...around, sql`open_to_friendship`];
  return [
    ...fitsBothWays(viewer),
    ...around,
    sql`user_id not in (select target_id from choices where owner_id = ${viewer.userId} union all
      select target_id from acquaintances where owner_id = ${viewer.userId} and via = 'wrote')`,
    aged(viewer, viewer.ageMin, viewer.ageMax),
    sql`age_min <= ${viewer.oldest} and age_max >= ${viewer.youngest}`,
  ];
}

function whereIn(viewer: PlainViewer, list: List) {
  const {userId} = viewer;
  return sql`where user_id <> ${userId}
    and user_id not in (select target_id from blocks where owner_id = ${userId}
      union all select owner_id from blocks where target_id = ${userId})
    and (not incognito or user_id in (select owner_id from acquaintances where target_id = ${userId}))
    and ${sql.join(conditionsOf(viewer, list).filter(Boolean), sql` and `)}`;
}

export interface PlainCard {
  userId: string;
  score: number;
  boosted: boolean;
}

export async function plainList(
  db: Db,
  profiles: RawBuilder<unknown>,
  viewer: PlainViewer,
  list: List,
  {limit = null as number | null, offset = 0} = {},
): Promise<PlainCard[]> {
  const views = (['religion', 'childrenWanted', 'smoking'] as const).map(
    field => sql`${sql.ref(field)} = ${viewer[field]}`,
  );
  const howMany = (test: string) =>
    sql.join(
      views.map(same => sql`((${same}) ${sql.raw(test)})::int`),
      sql` + `,
    );
  const boosted =
    list === 'best' || list === 'newest'
      ? sql`coalesce(boosted_until > ${viewer.now}, false) and ${within(viewer, 50)}`
      : sql`false`;
  const merit = list === 'newest' ? sql`date_trunc('second', first_approved_at)` : sql`score`;

  // `offset 0` has each count worked out once, however often the score mentions it.
  const {rows} = await sql<PlainCard>`
    select user_id, boosted, (2 * (40 * v * ui * a + 30 * i * uv * a + 15 * m * uv * ui
      + 15 * g * uv * ui * a) + uv * ui * a) / (2 * uv * ui * a) as score
    from (
      select user_id, first_approved_at, ${boosted} as boosted,
        cardinality(value_ids) as value_count, cardinality(interest_ids) as interest_count,
        (select count(*) from unnest(value_ids) id where id = any(${viewer.valueIds})) as v,
        (select count(*) from unnest(interest_ids) id where id = any(${viewer.interestIds})) as i,
        (goal = ${viewer.goal})::int as g,
        ${howMany('is true')} as m, greatest(1, ${howMany('is not null')}) as a
      from ${profiles} candidate ${whereIn(viewer, list)} offset 0
    ) counts, lateral (
      select value_count + ${viewer.valueIds.length} - v as uv,
        interest_count + ${viewer.interestIds.length} - i as ui
    ) unions
    order by boosted desc, ${merit} desc, user_id < ${viewer.userId}, user_id
    limit ${limit} offset ${offset}`.execute(db);
  return rows;
}

export async function plainCount(
  db: Db,
  profiles: RawBuilder<unknown>,
  viewer: PlainViewer,
  list: List,
): Promise<number> {
  const {rows} = await sql<{count: number}>`
    select count(*) from ${profiles} candidate ${whereIn(viewer, list)}`.execute(db);
  return rows[0]!.count;
}
