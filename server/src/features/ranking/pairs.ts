import {setImmediate} from 'node:timers/promises';
import {discoverCriteria} from './criteria.ts';
import {Batch} from './memory/batch.ts';
import type {Listing} from './memory/listing.ts';
import {countryOf, kmBetween, townNumber} from './memory/places.ts';
import {scoreColumnsOf, scoreAt} from './memory/scorer.ts';
import {ROWS_PER_TABLE, ColumnTable} from './memory/columnTable.ts';
import {ColumnFilter} from './memory/columnFilter.ts';

/** A large list takes seconds, so requests are served in between. */
const MEMBERS_PER_TURN = 16;

/** Visits, by their places in the list, every two members who are in each other's Discover. */
export async function forEachFittingPair(
  members: readonly Listing[],
  today: number,
  visit: (first: number, second: number, score: number, km: number) => void,
): Promise<void> {
  if (members.length > ROWS_PER_TABLE) throw new Error('Too many members to pair at once');
  const earlier = new ColumnTable();
  const batch = new Batch();
  const towns = members.map(townNumber);
  for (const [second, member] of members.entries()) {
    if (second % MEMBERS_PER_TURN === 0) await setImmediate();
    batch.loadFirstWords(Math.ceil(second / 32));
    new ColumnFilter(discoverCriteria(member, today)).narrow(batch, earlier);
    const scoreColumns = scoreColumnsOf(member);
    // Distance and country are one-sided in Discover, so they are checked here for both.
    batch.forEachRow(first => {
      const km = kmBetween(towns[first]!, towns[second]!);
      if (km > (member.maxDistanceKm ?? km) || km > (members[first]!.maxDistanceKm ?? km)) return;
      const abroad = countryOf(towns[first]!) !== countryOf(towns[second]!);
      if (abroad && (member.ownCountryOnly || members[first]!.ownCountryOnly)) return;
      visit(first, second, scoreAt(earlier, first, scoreColumns), km);
    });
    earlier.put(second, member);
  }
}
