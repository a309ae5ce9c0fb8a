import {BOOST_KM} from '#contract/billing/rules';
import type {DiscoverOrder} from '#contract/discovery/endpoints';
import type {Batch} from './batch.ts';
import {Leaders, type Leader, type Position, type Window} from './leaders.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {kmBetween, townNumber} from './places.ts';
import {likingsOf, scoreAt} from './scorer.ts';
import {Selection} from './selection.ts';
import {shortlist} from './shortlist.ts';
import type {Criteria} from './sieve.ts';
import {strikesFor} from './strikes.ts';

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
  for (const {sheet, firstSlot} of index.shelves) {
    for (const row of sheet.boostedUntil.rowsAfter(time)) {
      if (kmBetween(home, sheet.towns[row]!) <= BOOST_KM) slots.add(firstSlot + row);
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
  const likings = likingsOf(viewer);
  const strikes = strikesFor(likings);
  const leaders = new Leaders(viewer.userId, ranking);
  const byScore = ranking.order === 'best';
  const boosted = boostedNear(index, viewer, ranking.boostsAt);

  const offer = (shelf: Shelf, batch: Batch, bonus: number) => {
    const {sheet, firstSlot} = shelf;
    batch.compact();
    selection.narrow(shelf, batch);
    batch.compact();
    batch.forEachRow(row => {
      const merit = byScore ? scoreAt(sheet, row, likings) : sheet.joinedAt.ofRow[row]!;
      if (bonus + merit < leaders.floor) return;
      const slot = firstSlot + row;
      if (selection.hidden.has(slot) || bonus !== (boosted.has(slot) ? BOOST : 0)) return;
      leaders.offer(bonus + merit, sheet, row);
    });
  };

  selection.visit(boosted, (shelf, batch) => offer(shelf, batch, BOOST));
  selection.scan((shelf, batch) => {
    if (byScore) shortlist(batch, shelf.sheet, strikes, leaders.floor);
    else batch.keepWords(shelf.sheet.joinedAt.latestInWord, leaders.floor);
    offer(shelf, batch, 0);
  });
  return leaders.inOrder;
}
