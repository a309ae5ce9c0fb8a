import {BOOST_KM} from '#contract/billing/rules';
import type {DiscoverOrder} from '#contract/discovery/endpoints';
import type {Batch} from './batch.ts';
import {Leaders, type Position, type Window} from './leaders.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {kmBetween, townNumber} from './places.ts';
import {likingsOf, scoreAt} from './scorer.ts';
import {Selection} from './selection.ts';
import {Shortlist} from './shortlist.ts';
import type {Criteria, Sieve} from './sieve.ts';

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

/** One page, exactly as if every member had been scored and sorted. */
export function rank(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  ranking: Ranking,
): Position[] {
  const selection = new Selection(index, viewer, criteria);
  const likings = likingsOf(viewer);
  const shortlist = new Shortlist(likings);
  const leaders = new Leaders(viewer.userId, ranking);
  const home = townNumber(viewer);
  const byScore = ranking.order === 'best';
  const boostsAt = ranking.boostsAt ?? Infinity;

  const hasBoost = ({sheet, towns}: Shelf, row: number) =>
    sheet.boostedUntil.isAfter(row, boostsAt) && kmBetween(home, towns[row >> 5]!) <= BOOST_KM;
  const offer = (shelf: Shelf, batch: Batch, sieve: Sieve, which: 'boosted' | 'others' | 'all') => {
    const {sheet} = shelf;
    batch.compact();
    sieve.narrow(batch, sheet);
    batch.forEachRow(row => {
      const boosted = hasBoost(shelf, row);
      if (which === (boosted ? 'others' : 'boosted')) return;
      const merit = byScore ? scoreAt(sheet, row, likings) : sheet.joinedAt.ofRow[row]!;
      const standing = boosted ? BOOST + merit : merit;
      if (standing >= leaders.floor && !selection.hidden.has(shelf.firstSlot + row)) {
        leaders.offer(standing, sheet, row);
      }
    });
  };

  if (ranking.boostsAt !== null) {
    selection.scan((shelf, batch, sieve) => {
      batch.keepWords(shelf.sheet.boostedUntil.latestInWord, boostsAt);
      offer(shelf, batch, sieve, 'boosted');
    });
  }
  selection.scan((shelf, batch, sieve) => {
    if (byScore) shortlist.narrow(batch, shelf.sheet, leaders.floor);
    else batch.keepWords(shelf.sheet.joinedAt.latestInWord, leaders.floor);
    offer(shelf, batch, sieve, 'others');
  });
  selection.visitUnmasked((shelf, batch, sieve) => offer(shelf, batch, sieve, 'all'));
  return leaders.positions;
}
