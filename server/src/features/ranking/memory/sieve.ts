import type {Range} from '#contract/common/text';
import {YEAR} from './ages.ts';
import {FACT, TASTE} from './layout.ts';
import {interestMask, valueMask, type InterestMask} from './masks.ts';
import {reachOf, type Area, type Reach} from './places.ts';
import type {Rows} from './rows.ts';
import type {Traits} from './traits.ts';

const {WORDS: FACT_WORDS, TRAITS, REFUSED, BORN_EARLIEST, BORN_LATEST, AGES_SOUGHT, TOWN} = FACT;
const {WORDS: TASTE_WORDS, INTERESTS} = TASTE;

/** Who is wanted. Discover, Search, Find friends, alerts and introductions differ only in this. */
export interface Criteria {
  today: number;
  refused: Traits;
  ages: Range;
  area: Area | null;
  /** At least one of each, unless the list is empty. */
  values: readonly string[];
  interests: readonly string[];
  /** The viewer's traits, none of which the member may refuse. */
  ownTraits: Traits;
  /** The ages that the viewer counts as, one of which the member must seek; null to ignore. */
  ownAges: Range | null;
}

/** Criteria turned into the numbers that a row is compared with. */
export class Sieve {
  /** Null for everywhere. */
  readonly reach: Reach | null;
  readonly #refusedLow: number;
  readonly #refusedHigh: number;
  readonly #ownLow: number;
  readonly #ownHigh: number;
  readonly #bornAfter: number;
  readonly #bornBy: number;
  readonly #ownYoungest: number;
  readonly #ownOldest: number;
  readonly #values: number;
  readonly #interests: InterestMask | null;

  constructor(criteria: Criteria, reach = criteria.area && reachOf(criteria.area)) {
    this.reach = reach;
    [this.#refusedLow, this.#refusedHigh] = criteria.refused;
    [this.#ownLow, this.#ownHigh] = criteria.ownTraits;
    this.#bornAfter = criteria.today - (criteria.ages.max + 1) * YEAR;
    this.#bornBy = criteria.today - criteria.ages.min * YEAR;
    this.#ownYoungest = criteria.ownAges?.min ?? 0;
    this.#ownOldest = criteria.ownAges?.max ?? 0xff;
    this.#values = valueMask(criteria.values);
    this.#interests = criteria.interests.length > 0 ? interestMask(criteria.interests) : null;
  }

  refuses(traits: Traits): boolean {
    return ((traits[0] & this.#refusedLow) | (traits[1] & this.#refusedHigh)) !== 0;
  }

  allowsBirth(earliest: number, latest: number): boolean {
    return earliest <= this.#bornBy && latest > this.#bornAfter;
  }

  admits({facts, tastes}: Rows, row: number): boolean {
    const at = row * FACT_WORDS;
    const clash =
      (facts[at + TRAITS]! & this.#refusedLow) |
      (facts[at + TRAITS + 1]! & this.#refusedHigh) |
      (facts[at + REFUSED]! & this.#ownLow) |
      (facts[at + REFUSED + 1]! & this.#ownHigh);
    const sought = facts[at + AGES_SOUGHT]!;
    return (
      clash === 0 &&
      (this.reach === null || this.reach.towns[facts[at + TOWN]!] === 1) &&
      (sought & 0xff) <= this.#ownOldest &&
      sought >> 8 >= this.#ownYoungest &&
      this.allowsBirth(facts[at + BORN_EARLIEST]!, facts[at + BORN_LATEST]!) &&
      this.#admitsTastes(tastes, row * TASTE_WORDS)
    );
  }

  #admitsTastes(tastes: Int32Array, at: number): boolean {
    if (this.#values !== 0 && (tastes[at]! & this.#values) === 0) return false;
    const wanted = this.#interests;
    if (!wanted) return true;
    const shared =
      (tastes[at + INTERESTS]! & wanted[0]) |
      (tastes[at + INTERESTS + 1]! & wanted[1]) |
      (tastes[at + INTERESTS + 2]! & wanted[2]) |
      (tastes[at + INTERESTS + 3]! & wanted[3]);
    return shared !== 0;
  }
}
