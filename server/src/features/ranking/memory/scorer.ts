import {scoreOf} from '#contract/members/score';
import {
  bitCount,
  interestMask,
  MOST_INTERESTS,
  MOST_VALUES,
  nibbleCounts,
  sumOfNibbles,
  valueMask,
} from './masks.ts';
import {
  FACT_WORDS,
  INTEREST_COUNT_SHIFT,
  TASTE_WORDS,
  TRAITS,
  type Matchable,
  type Rows,
} from './rows.ts';
import {
  answerTraits,
  ANY_GOAL,
  ANY_VIEW,
  UNANSWERED_VIEWS,
  VIEW_COUNT,
  type Traits,
} from './traits.ts';

// A "likeness" is a pair's values and interests in 15 bits, from the top: whether the member was
// ever boosted (1), their count of values (3) and of interests (4), then the shared counts (3, 4).
const COUNT_BITS = 7;
const BOOSTED_LIKENESS = 1 << (2 * COUNT_BITS);

/** Above every score, so that a member who may be boosted is never passed over. */
export const NO_CEILING = 0xff;

interface Counts {
  values: number;
  interests: number;
}

function scoreOfLikeness(
  own: Counts,
  likeness: number,
  sameGoal: boolean,
  matchedViews: number,
  viewsBothAnswered: number,
): number {
  const sharedInterests = likeness & MOST_INTERESTS;
  const sharedValues = (likeness >> 4) & MOST_VALUES;
  const interests = (likeness >> COUNT_BITS) & MOST_INTERESTS;
  const values = (likeness >> (COUNT_BITS + 4)) & MOST_VALUES;
  return scoreOf({
    sharedValues,
    unionOfValues: own.values + values - sharedValues,
    sharedInterests,
    unionOfInterests: own.interests + interests - sharedInterests,
    sameGoal,
    matchedViews,
    viewsBothAnswered,
  });
}

const ceilingTables = new Map<string, Uint8Array>();

/** The best score at each likeness, reached when the goal and any views agree too. */
function ceilingsFor(own: Counts, ownViews: number): Uint8Array {
  const views = Math.min(ownViews, 1);
  const key = `${own.values} ${own.interests} ${views}`;
  let table = ceilingTables.get(key);
  if (!table) {
    table = new Uint8Array(2 * BOOSTED_LIKENESS).fill(NO_CEILING);
    for (let likeness = 0; likeness < BOOSTED_LIKENESS; likeness++) {
      table[likeness] = scoreOfLikeness(own, likeness, true, views, views);
    }
    ceilingTables.set(key, table);
  }
  return table;
}

function countIn(mask: Traits, low: number, high: number): number {
  return bitCount(low & mask[0]) + bitCount(high & mask[1]);
}

/** Scores rows for one viewer. */
export class Scorer {
  readonly #own: Counts;
  readonly #traits: Traits;
  readonly #ceilings: Uint8Array;
  readonly #values: number;
  readonly #interests: Int32Array;

  constructor(viewer: Matchable) {
    this.#own = {values: viewer.values.length, interests: viewer.interests.length};
    this.#traits = answerTraits(viewer);
    this.#ceilings = ceilingsFor(this.#own, countIn(ANY_VIEW, ...this.#traits));
    this.#values = valueMask(viewer.values);
    this.#interests = Int32Array.from(interestMask(viewer.interests));
  }

  score({tastes, facts}: Rows, row: number): number {
    const [ownLow, ownHigh] = this.#traits;
    const low = facts[row * FACT_WORDS + TRAITS]!;
    const high = facts[row * FACT_WORDS + TRAITS + 1]!;
    return scoreOfLikeness(
      this.#own,
      this.#likeness(tastes, row),
      countIn(ANY_GOAL, low & ownLow, high & ownHigh) > 0,
      countIn(ANY_VIEW, low & ownLow, high & ownHigh),
      VIEW_COUNT - countIn(UNANSWERED_VIEWS, low | ownLow, high | ownHigh),
    );
  }

  /**
   * The first row from `start` that could score `floor` or more, or `rows.length`. This loop is
   * where ranking spends its time: it reads 20 bytes a member and passes over nearly all of them.
   */
  nextContender({tastes, length}: Rows, start: number, floor: number): number {
    const ceilings = this.#ceilings;
    let row = start;
    while (row < length && ceilings[this.#likeness(tastes, row)]! < floor) row++;
    return row;
  }

  #likeness(tastes: Int32Array, row: number): number {
    const at = row * TASTE_WORDS;
    const own = this.#interests;
    const summary = tastes[at]!;
    const interestNibbles =
      nibbleCounts(tastes[at + 1]! & own[0]!) +
      nibbleCounts(tastes[at + 2]! & own[1]!) +
      nibbleCounts(tastes[at + 3]! & own[2]!) +
      nibbleCounts(tastes[at + 4]! & own[3]!);
    return (
      ((summary >>> INTEREST_COUNT_SHIFT) << COUNT_BITS) |
      (bitCount(summary & this.#values) << 4) |
      sumOfNibbles(interestNibbles)
    );
  }
}
