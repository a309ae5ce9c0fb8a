import {BOOST_KM} from '#contract/billing/rules';
import type {DiscoverOrder} from '#contract/discovery/endpoints';
import {Leaders, type Position, type Window} from './leaders.ts';
import type {MemberIndex} from './memberIndex.ts';
import {kmBetween, townNumber} from './places.ts';
import type {Matchable, Rows} from './rows.ts';
import {Scorer} from './scorer.ts';
import {Sieve, type Criteria} from './sieve.ts';
import {FLAGS, union} from './traits.ts';

export interface Viewer extends Matchable {
  /** Members blocked in either direction. */
  blocked: readonly string[];
  /** Incognito members who let the viewer see them. */
  acquaintances: readonly string[];
}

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

/** Scans refuse everyone incognito. The few who know the viewer are then looked up by id. */
function sievesOf(criteria: Criteria): {scan: Sieve; lookUp: Sieve} {
  const scan = new Sieve({...criteria, refused: union(criteria.refused, FLAGS.incognito)});
  return {scan, lookUp: new Sieve(criteria, scan.reach)};
}

function rowsOf(index: MemberIndex, userIds: Iterable<string>) {
  return [...userIds].flatMap(userId => index.find(userId) ?? []);
}

function hiddenFrom(viewer: Viewer): Set<string> {
  return new Set([viewer.userId, ...viewer.blocked]);
}

/** One page, exactly as if every member had been scored and sorted. */
export function rank(
  index: MemberIndex,
  viewer: Viewer,
  criteria: Criteria,
  ranking: Ranking,
): Position[] {
  const {scan, lookUp} = sievesOf(criteria);
  const scorer = new Scorer(viewer);
  const leaders = new Leaders(viewer.userId, hiddenFrom(viewer), ranking);
  const home = townNumber(viewer);
  const byScore = ranking.order === 'best';
  const boostsAt = ranking.boostsAt ?? Infinity;

  const hasBoost = (rows: Rows, row: number) =>
    rows.boostedUntil(row) > boostsAt && kmBetween(home, rows.town(row)) <= BOOST_KM;
  const offer = (rows: Rows, row: number, boosted: boolean) => {
    const merit = byScore ? scorer.score(rows, row) : rows.joinedAt(row);
    leaders.offer(boosted ? BOOST + merit : merit, rows, row);
  };
  const highest = ranking.after?.rank ?? Infinity;

  for (const rows of index.candidates(scan)) {
    const mayHoldBoost = rows.lastBoostEnd > boostsAt;
    for (let row = 0; mayHoldBoost && row < rows.length; row++) {
      if (hasBoost(rows, row) && scan.admits(rows, row)) offer(rows, row, true);
    }
    const consider = (row: number) => {
      if (scan.admits(rows, row) && !(mayHoldBoost && hasBoost(rows, row))) offer(rows, row, false);
    };
    if (byScore) scorer.forEachContender(rows, leaders, highest, consider);
    else rows.forEachJoinedSince(leaders, consider);
  }
  for (const {rows, row} of rowsOf(index, viewer.acquaintances)) {
    if (lookUp.admits(rows, row) && !scan.admits(rows, row)) offer(rows, row, hasBoost(rows, row));
  }
  return leaders.positions;
}

/** How many members all the pages hold together. */
export function count(index: MemberIndex, viewer: Viewer, criteria: Criteria): number {
  const {scan, lookUp} = sievesOf(criteria);
  let total = 0;
  for (const rows of index.candidates(scan)) {
    for (let row = 0; row < rows.length; row++) {
      if (scan.admits(rows, row)) total++;
    }
  }
  const hidden = hiddenFrom(viewer);
  for (const {rows, row} of rowsOf(index, hidden)) {
    if (scan.admits(rows, row)) total--;
  }
  const acquaintances = viewer.acquaintances.filter(userId => !hidden.has(userId));
  for (const {rows, row} of rowsOf(index, acquaintances)) {
    if (lookUp.admits(rows, row) && !scan.admits(rows, row)) total++;
  }
  return total;
}
