import {birthLimits, type BirthLimits} from './ages.ts';
import type {Batch} from './batch.ts';
import {
  acceptsLanguage,
  hasInterest,
  hasTrait,
  holdsValue,
  OCCUPIED,
  refusesTrait,
  seeksAges,
  speaks,
} from './columns.ts';
import type {Criteria} from './criteria.ts';
import type {ColumnTable} from './columnTable.ts';

/** All criteria but the place, turned into the columns that decide them. */
export class ColumnFilter {
  readonly #noneOf: Int32Array;
  readonly #oneOfEach: Int32Array[];
  readonly #born: BirthLimits;
  readonly #activeSince: number | null;

  constructor(criteria: Criteria) {
    const {today, refused, ages, values, interests, ownTraits, ownAges} = criteria;
    this.#noneOf = new Int32Array([...refused.map(hasTrait), ...ownTraits.map(refusesTrait)]);
    const lists = [
      values.map(holdsValue),
      interests.map(hasInterest),
      ...criteria.languages.map(list => list.map(speaks)),
      criteria.ownLanguages.map(acceptsLanguage),
    ].filter(list => list.length > 0);
    // Only a row with a member in it seeks an age.
    lists.push(ownAges ? seeksAges(ownAges) : [OCCUPIED]);
    this.#oneOfEach = lists.map(list => new Int32Array(list));
    this.#born = birthLimits(ages, today);
    this.#activeSince = criteria.activeSince;
  }

  /** Leaves in the batch those who meet the criteria. */
  narrow(batch: Batch, table: ColumnTable): void {
    for (const columns of this.#oneOfEach) batch.keepInAny(table.bits, columns);
    batch.dropInAny(table.bits, this.#noneOf);
    batch.keepBorn(table, this.#born);
    if (this.#activeSince !== null) batch.keepActiveSince(table, this.#activeSince);
  }
}
