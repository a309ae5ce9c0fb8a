import {warsawDate} from '#contract/common/calendar';
import {SINGLE_CHOICE_FIELDS} from '#contract/discovery/choices';
import type {SearchRequest} from '#contract/discovery/endpoints';
import {REST_AFTER_DAYS} from '#contract/members/rest';
import {requireTown} from '../towns/index.ts';
import {ageAt, birthSpan, dateNumber, daysEarlier} from './memory/ages.ts';
import {countryOf, townNumber, type Area} from './memory/places.ts';
import {acceptedBy, spokenBy} from './memory/languages.ts';
import type {Matchable} from './memory/listing.ts';
import type {Criteria} from './memory/criteria.ts';
import {allBut, answerTraits, FLAGS, refusedTraits} from './memory/traits.ts';

const ANY_AGE = {min: 0, max: 200};

export function todayAt(now: Date): number {
  return dateNumber(warsawDate(now));
}

/** Anyone within the member's own distance who is not resting. */
function nearby(seeker: Matchable, today: number): Criteria {
  const {lat, lng, maxDistanceKm, ownCountryOnly} = seeker;
  return {
    today,
    refused: [],
    ages: ANY_AGE,
    area: maxDistanceKm === null ? null : {centre: {lat, lng}, km: maxDistanceKm},
    country: ownCountryOnly ? countryOf(townNumber(seeker)) : null,
    activeSince: daysEarlier(today, REST_AFTER_DAYS),
    values: [],
    interests: [],
    languages: [],
    ownLanguages: [],
    ownTraits: [],
    ownAges: null,
  };
}

function languagesFit(seeker: Matchable, chosen: readonly string[] = []) {
  const lists = [acceptedBy(seeker) ?? [], chosen];
  return {languages: lists.filter(list => list.length > 0), ownLanguages: spokenBy(seeker)};
}

/** Gender, age and deal-breakers fit both ways. */
export function discoverCriteria(seeker: Matchable, today: number): Criteria {
  const {earliest, latest} = birthSpan(seeker);
  return {
    ...nearby(seeker, today),
    ...languagesFit(seeker),
    refused: refusedTraits(seeker),
    ages: {min: seeker.ageMin, max: seeker.ageMax},
    ownTraits: answerTraits(seeker),
    ownAges: {min: ageAt(latest, today), max: ageAt(earliest, today)},
  };
}

export function friendCriteria(seeker: Matchable, today: number): Criteria {
  return {...nearby(seeker, today), refused: [FLAGS.closedToFriendship]};
}

function searchArea(seeker: Matchable, {cityId, distanceKm, origin}: SearchRequest): Area | null {
  if (cityId !== undefined) return {centre: requireTown(cityId), km: distanceKm ?? 0};
  return distanceKm === undefined ? null : {centre: origin ?? seeker, km: distanceKm};
}

/** Gender and deal-breakers fit both ways, and the filters stand in for the other preferences. */
export function searchCriteria(seeker: Matchable, today: number, request: SearchRequest): Criteria {
  const unchosen = (['gender', ...SINGLE_CHOICE_FIELDS] as const).flatMap(field => {
    const chosen = request[field] ?? [];
    return chosen.length > 0 ? allBut(field, chosen) : [];
  });
  return {
    today,
    refused: [
      ...refusedTraits(seeker),
      FLAGS.hiddenFromSearch,
      ...(request.hasPhotos ? [FLAGS.noPhotos] : []),
      ...(request.verified ? [FLAGS.unverified] : []),
      ...(request.activeWithinDays ? [FLAGS.hidesLastActive] : []),
      ...unchosen,
    ],
    ages: {min: request.ageMin ?? ANY_AGE.min, max: request.ageMax ?? ANY_AGE.max},
    area: searchArea(seeker, request),
    country: request.country ?? null,
    activeSince: request.activeWithinDays ? daysEarlier(today, request.activeWithinDays) : null,
    values: request.values ?? [],
    interests: request.interests ?? [],
    ...languagesFit(seeker, request.languages),
    ownTraits: answerTraits(seeker),
    ownAges: null,
  };
}
