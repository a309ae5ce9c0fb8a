import {discoverCriteria} from './criteria.ts';
import {Batch} from './memory/batch.ts';
import type {Listing} from './memory/listing.ts';
import {kmBetween, townNumber} from './memory/places.ts';
import {likingsOf, scoreAt} from './memory/scorer.ts';
import {ROWS_PER_SHEET, Sheet} from './memory/sheet.ts';
import {Sieve} from './memory/sieve.ts';

/** Visits, by their places in the list, every two members who are in each other's Discover. */
export function forEachFittingPair(
  members: readonly Listing[],
  today: number,
  visit: (first: number, second: number, score: number, km: number) => void,
): void {
  if (members.length > ROWS_PER_SHEET) throw new Error('Too many members to pair at once');
  const earlier = new Sheet();
  const batch = new Batch();
  const towns = members.map(townNumber);
  members.forEach((member, second) => {
    batch.loadFirstWords(Math.ceil(second / 32));
    new Sieve(discoverCriteria(member, today)).narrow(batch, earlier);
    const likings = likingsOf(member);
    // Distance is the only part of Discover that is one-sided, so it is checked here for both.
    batch.forEachRow(first => {
      const km = kmBetween(towns[first]!, towns[second]!);
      if (km > (member.maxDistanceKm ?? km) || km > (members[first]!.maxDistanceKm ?? km)) return;
      visit(first, second, scoreAt(earlier, first, likings), km);
    });
    earlier.put(second, member);
  });
}
