import {Batch} from './batch.ts';
import {cohortsFor} from './groups.ts';
import {idWords, unpackIds} from './ids.ts';
import type {Viewer} from './viewer.ts';
import type {MemberIndex, Segment} from './memberIndex.ts';
import {reachOf, type Reach} from './places.ts';
import {ColumnFilter} from './columnFilter.ts';
import type {Criteria} from './criteria.ts';

/** The first batches are small, so that a page soon has a last place for the others to beat. */
const FIRST_BATCH_WORDS = 8;

// Queries run to their end without waiting, so they can share one.
const batch = new Batch();

/** The batch is not yet narrowed, so that the visitor can first rule members out more cheaply. */
export type Visit = (segment: Segment, batch: Batch, selection: Selection) => void;

/** The members of an index who meet a viewer's criteria. */
export class Selection {
  /** The slots of the viewer and of those blocked either way. A scan does not leave them out. */
  readonly hidden = new Set<number>();
  readonly #index: MemberIndex;
  readonly #criteria: Criteria;
  readonly #filter: ColumnFilter;
  readonly #reach: Reach;
  readonly #answered: Int32Array | null;

  constructor(index: MemberIndex, viewer: Viewer, criteria: Criteria) {
    this.#index = index;
    this.#criteria = criteria;
    this.#filter = new ColumnFilter(criteria);
    this.#reach = reachOf(criteria.area, criteria.country);
    this.#answered = viewer.answered?.length ? index.slotBitsOf(viewer.answered) : null;
    for (const id of [idWords(viewer.userId), ...unpackIds(viewer.blocked)]) {
      const slot = index.slotOf(id);
      if (slot >= 0) this.hidden.add(slot);
    }
  }

  /** Visits everyone in the groups that may hold a wanted member. */
  scan(visit: Visit): void {
    const cohorts = cohortsFor(this.#criteria);
    let most = FIRST_BATCH_WORDS;
    for (const segment of this.#index.segments) {
      if (this.#criteria.refused.includes(segment.gender)) continue;
      for (let word = 0; word < segment.groups.length;) {
        word = batch.load(segment.groups, this.#reach.cellsWithTownInside, cohorts, word, most);
        most += batch.length;
        visit(segment, batch, this);
      }
    }
  }

  /** Visits these members as a scan does. */
  visit(slots: Set<number>, visit: Visit): void {
    const all = [...slots].map(slot => this.#index.locate(slot));
    for (const [segment, located] of Map.groupBy(all, one => one.segment)) {
      batch.loadRows(located.map(one => one.row));
      visit(segment, batch, this);
    }
  }

  /** Leaves in the batch those who meet the criteria. */
  narrow({table, groups, firstSlot}: Segment, visited: Batch): void {
    if (this.#answered) visited.dropInAny(this.#answered, Int32Array.of(firstSlot >> 5));
    this.#filter.narrow(visited, table);
    visited.keepInReach(groups, table.towns, this.#reach);
  }
}
