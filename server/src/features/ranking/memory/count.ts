import {hasTrait} from './columns.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex} from './memberIndex.ts';
import {Selection, type Visit} from './selection.ts';
import type {Criteria} from './sieve.ts';
import type {Trait} from './traits.ts';

/** How many members all the pages hold together, and how many of those have one of the traits. */
export function countWithTraits(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  traits: readonly Trait[],
): {total: number; having: number} {
  const selection = new Selection(index, viewer, criteria);
  const columns = new Int32Array(traits.map(hasTrait));
  const found = {total: 0, having: 0};
  const tally =
    (sign: number): Visit =>
    (shelf, batch, sieve) => {
      sieve.narrow(batch, shelf.sheet);
      const admitted = batch.count();
      found.total += sign * admitted;
      if (columns.length === 0) return;
      batch.dropInAny(shelf.sheet.bits, columns);
      found.having += sign * (admitted - batch.count());
    };

  selection.scan(tally(1));
  selection.visit(selection.hidden, tally(-1));
  selection.visitUnmasked(tally(1));
  return found;
}

export function count(index: MemberIndex, viewer: Viewer, criteria: Criteria): number {
  return countWithTraits(index, viewer, criteria, []).total;
}
