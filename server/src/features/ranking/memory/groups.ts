import {bandNumber, BANDS, birthLimits, dateNumber} from './ages.ts';
import type {Listing} from './listing.ts';
import {cellOf, townNumber} from './places.ts';
import type {Criteria} from './criteria.ts';
import {FLAGS} from './traits.ts';

// The members of a word belong to one group: a map cell, and in it a cohort, which is a band of
// birth years and whether they are open to friendship. A list skips the groups that it rules out.

export const COHORT_BITS = Math.ceil(Math.log2(BANDS * 2));
export const COHORT_MASK = (1 << COHORT_BITS) - 1;

export function groupOf(member: Listing): number {
  const cohort = bandNumber(dateNumber(member.birthDate)) * 2 + Number(member.openToFriendship);
  return (cellOf(townNumber(member)) << COHORT_BITS) | cohort;
}

/** 1 at each cohort in which somebody might meet the criteria. */
export function cohortsFor(criteria: Criteria): Uint8Array {
  const {after, by} = birthLimits(criteria.ages, criteria.today);
  const cohorts = new Uint8Array(2 ** COHORT_BITS).fill(
    1,
    bandNumber(after) * 2,
    (bandNumber(by) + 1) * 2,
  );
  if (criteria.refused.includes(FLAGS.closedToFriendship)) {
    for (let closed = 0; closed < cohorts.length; closed += 2) cohorts[closed] = 0;
  }
  return cohorts;
}
