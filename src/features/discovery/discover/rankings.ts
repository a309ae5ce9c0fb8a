import {useEffect, useRef} from 'react';
import {CHOICE_FIELDS} from '#contract/discovery/choices';
import {countSearch, discover, findFriends, search} from '#contract/discovery/endpoints';
import {refresh} from '../../../services/http';
import {useProfile} from '../../auth';

/** The answers that depend on the member's own profile and deal-breakers. */
export const RANKINGS = [discover, findFriends, search, countSearch];

const RANKED_BY = [
  ...CHOICE_FIELDS,
  'values',
  'interests',
  'gender',
  'birthDate',
  'cityId',
  'seekingGender',
  'ageMin',
  'ageMax',
  'maxDistanceKm',
] as const;

/** Ranks again when the member changes anything that scores or filters are worked out from. */
export function RankingUpdates(): null {
  const profile = useProfile();
  const basis = JSON.stringify(RANKED_BY.map(field => profile[field]));

  const ranked = useRef(basis);
  useEffect(() => {
    if (ranked.current !== basis) refresh(...RANKINGS);
    ranked.current = basis;
  }, [basis]);
  return null;
}
