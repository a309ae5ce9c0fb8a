import {discoverCriteria} from './criteria.ts';
import {kmBetween} from './memory/places.ts';
import {Rows, type Listing} from './memory/rows.ts';
import {Scorer} from './memory/scorer.ts';
import {Sieve} from './memory/sieve.ts';

/** Visits, by their places in the list, every two members who are in each other's Discover. */
export function forEachFittingPair(
  members: readonly Listing[],
  today: number,
  visit: (first: number, second: number, score: number, km: number) => void,
): void {
  const earlier = new Rows();
  members.forEach((member, second) => {
    // Distance is the only part of Discover that is one-sided, so it is checked here for both.
    const sieve = new Sieve({...discoverCriteria(member, today), area: null});
    const scorer = new Scorer(member);
    earlier.add(member);
    for (let first = 0; first < second; first++) {
      if (!sieve.admits(earlier, first)) continue;
      const km = kmBetween(earlier.town(first), earlier.town(second));
      if (km > (member.maxDistanceKm ?? km) || km > (members[first]!.maxDistanceKm ?? km)) continue;
      visit(first, second, scorer.score(earlier, first), km);
    }
  });
}
