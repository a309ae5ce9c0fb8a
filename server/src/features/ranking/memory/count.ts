import {ColumnFilter} from './columnFilter.ts';
import {unpackIds} from './ids.ts';
import type {AcquaintedViewer} from './viewer.ts';
import type {MemberIndex} from './memberIndex.ts';
import {Selection, type Visit} from './selection.ts';
import type {Criteria} from './criteria.ts';
import {FLAGS} from './traits.ts';

/** The slots of the incognito members who let the viewer see them. */
function unmasked(index: MemberIndex, viewer: AcquaintedViewer, hidden: Set<number>): Set<number> {
  const slots = new Set<number>();
  for (const id of unpackIds(viewer.acquaintances)) {
    const slot = index.slotOf(id);
    if (slot < 0 || hidden.has(slot)) continue;
    const {segment, row} = index.locate(slot);
    if (segment.table.isIncognito(row)) slots.add(slot);
  }
  return slots;
}

/** How many members all the pages hold together, and how many of those `stricter` rules out. */
export function countRuledOut(
  index: MemberIndex,
  viewer: AcquaintedViewer,
  criteria: Criteria,
  stricter?: Criteria,
): {total: number; ruledOut: number} {
  const refused = [...criteria.refused, FLAGS.incognito];
  const inPublic = new Selection(index, viewer, {...criteria, refused});
  const filter = stricter && new ColumnFilter(stricter);
  const found = {total: 0, ruledOut: 0};
  const tally =
    (sign: number): Visit =>
    (segment, batch, selection) => {
      selection.narrow(segment, batch);
      const admitted = batch.count();
      found.total += sign * admitted;
      if (!filter) return;
      filter.narrow(batch, segment.table);
      found.ruledOut += sign * (admitted - batch.count());
    };

  inPublic.scan(tally(1));
  inPublic.visit(inPublic.hidden, tally(-1));
  const known = unmasked(index, viewer, inPublic.hidden);
  if (known.size > 0) new Selection(index, viewer, criteria).visit(known, tally(1));
  return found;
}

export function count(index: MemberIndex, viewer: AcquaintedViewer, criteria: Criteria): number {
  return countRuledOut(index, viewer, criteria).total;
}
