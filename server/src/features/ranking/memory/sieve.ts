import type {Range} from '#contract/common/text';
import {birthLimits, type BirthLimits} from './ages.ts';
import type {Batch} from './batch.ts';
import {hasInterest, hasTrait, holdsValue, OCCUPIED, refusesTrait, seeksAges} from './columns.ts';
import type {Area} from './places.ts';
import type {Sheet} from './sheet.ts';
import type {Trait} from './traits.ts';

/** Who is wanted. Discover, Search, Find friends, alerts and introductions differ only in this. */
export interface Criteria {
  today: number;
  refused: readonly Trait[];
  ages: Range;
  area: Area | null;
  /** At least one of each, unless the list is empty. */
  values: readonly string[];
  interests: readonly string[];
  /** The viewer's traits, none of which the member may refuse. */
  ownTraits: readonly Trait[];
  /** The ages that the viewer counts as, one of which the member must seek; null to ignore. */
  ownAges: Range | null;
}

/** All criteria but the area, turned into the columns that decide them. */
export class Sieve {
  readonly #noneOf: Int32Array;
  readonly #oneOfEach: Int32Array[];
  readonly #born: BirthLimits;

  constructor({today, refused, ages, values, interests, ownTraits, ownAges}: Criteria) {
    this.#noneOf = new Int32Array([...refused.map(hasTrait), ...ownTraits.map(refusesTrait)]);
    const lists = [values.map(holdsValue), interests.map(hasInterest)].filter(
      list => list.length > 0,
    );
    // Only a row with a member in it seeks an age.
    lists.push(ownAges ? seeksAges(ownAges) : [OCCUPIED]);
    this.#oneOfEach = lists.map(list => new Int32Array(list));
    this.#born = birthLimits(ages, today);
  }

  /** Leaves in the batch those who meet the criteria. */
  narrow(batch: Batch, sheet: Sheet): void {
    for (const columns of this.#oneOfEach) batch.keepInAny(sheet.bits, columns);
    batch.dropInAny(sheet.bits, this.#noneOf);
    batch.keepBorn(sheet, this.#born);
  }
}
