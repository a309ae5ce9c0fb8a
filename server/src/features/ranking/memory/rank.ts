import {BOOST_KM} from '#contract/billing/rules';
import type {DiscoverOrder} from '#contract/discovery/endpoints';
import type {Batch} from './batch.ts';
import {Leaders, type Leader, type Position, type Window} from './leaders.ts';
import type {Viewer} from './viewer.ts';
import type {MemberIndex, Segment} from './memberIndex.ts';
import {kmBetween, townNumber} from './places.ts';
import {scoreColumnsOf, scoreAt} from './scorer.ts';
import {Selection} from './selection.ts';
import {shortlist} from './shortlist.ts';
import type {Criteria} from './criteria.ts';
import {penaltiesFor} from './penalties.ts';

interface Ranking extends Window {
  order: DiscoverOrder;
  /** The Unix second at which boosts are judged; null where they do not apply. */
  boostsAt: number | null;
}

/** Added to the rank of a boosted member, and larger than any score or Unix second. */
const BOOST = 2 ** 32;

export function isBoosted({rank}: Position): boolean {
  return rank >= BOOST;
}

/** The slots of the members whose boost reaches the viewer. */
function boostedNear(index: MemberIndex, viewer: Viewer, time: number | null): Set<number> {
  const slots = new Set<number>();
  if (time === null) return slots;
  const home = townNumber(viewer);
  for (const {table, firstSlot} of index.segments) {
    for (const row of table.boostedUntil.rowsAfter(time)) {
      if (kmBetween(home, table.towns[row]!) <= BOOST_KM) slots.add(firstSlot + row);
    }
  }
  return slots;
}

/**
 * One page, exactly as if every member had been scored and sorted. The incognito who fall within it
 * come on top of its limit: asking which of those few know the viewer costs less than reading all who do.
 */
export function rank(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  ranking: Ranking,
): Leader[] {
  const selection = new Selection(index, viewer, criteria);
  const scoreColumns = scoreColumnsOf(viewer);
  const penalties = penaltiesFor(scoreColumns);
  const leaders = new Leaders(viewer.userId, ranking);
  const byScore = ranking.order === 'best';
  const boosted = boostedNear(index, viewer, ranking.boostsAt);

  const offer = (segment: Segment, batch: Batch, bonus: number) => {
    const {table, firstSlot} = segment;
    batch.compact();
    selection.narrow(segment, batch);
    batch.compact();
    batch.forEachRow(row => {
      const merit = byScore ? scoreAt(table, row, scoreColumns) : table.joinedAt.ofRow[row]!;
      if (bonus + merit < leaders.floor) return;
      const slot = firstSlot + row;
      if (selection.hidden.has(slot) || bonus !== (boosted.has(slot) ? BOOST : 0)) return;
      leaders.offer(bonus + merit, table, row);
    });
  };

  selection.visit(boosted, (segment, batch) => offer(segment, batch, BOOST));
  selection.scan((segment, batch) => {
    if (byScore) shortlist(batch, segment.table, penalties, leaders.floor);
    else batch.keepWords(segment.table.joinedAt.latestInWord, leaders.floor);
    offer(segment, batch, 0);
  });
  return leaders.inOrder;
}
