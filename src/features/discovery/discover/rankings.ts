import {useEffect, useRef} from 'react';
import {CHOICE_FIELDS} from '#contract/discovery/choices';
import {refresh} from '../../../services/http';
import {useProfile} from '../../auth';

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
    if (ranked.current !== basis) refresh('ranking');
    ranked.current = basis;
  }, [basis]);
  return null;
}
