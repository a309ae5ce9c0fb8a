import type {Batch} from './batch.ts';
import {hasTrait} from './columns.ts';
import {hiddenFrom, type Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {Selection} from './selection.ts';
import type {Criteria, Sieve} from './sieve.ts';
import type {Trait} from './traits.ts';

/** How many members all the pages hold together, and how many of those have one of the traits. */
export function countWithTraits(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  traits: readonly Trait[],
): {total: number; having: number} {
  const selection = new Selection(index, criteria);
  const columns = new Int32Array(traits.map(hasTrait));
  const found = {total: 0, having: 0};
  const tally = (sieve: Sieve, sign: number) => (shelf: Shelf, batch: Batch) => {
    sieve.narrow(batch, shelf.sheet);
    const admitted = batch.count();
    found.total += sign * admitted;
    if (columns.length === 0) return;
    batch.dropInAny(shelf.sheet.bits, columns);
    found.having += sign * (admitted - batch.count());
  };

  const hidden = hiddenFrom(viewer);
  const acquaintances = viewer.acquaintances.filter(userId => !hidden.has(userId));
  selection.forEachBatch(tally(selection.sieve, 1));
  selection.forEachOf(hidden, tally(selection.sieve, -1));
  selection.forEachOf(acquaintances, tally(selection.incognitoSieve, 1));
  return found;
}

export function count(index: MemberIndex, viewer: Viewer, criteria: Criteria): number {
  return countWithTraits(index, viewer, criteria, []).total;
}
