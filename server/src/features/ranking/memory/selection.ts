import {Batch} from './batch.ts';
import {cohortsFor} from './groups.ts';
import {idWords, unpackIds} from './ids.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {reachOf, type Reach} from './places.ts';
import {Sieve, type Criteria} from './sieve.ts';

/** The first batches are small, so that a page soon has a last place for the others to beat. */
const FIRST_BATCH_WORDS = 8;

// Queries run to their end without waiting, so they can share one.
const batch = new Batch();

/** The batch is not yet narrowed, so that the visitor can first rule members out more cheaply. */
export type Visit = (shelf: Shelf, batch: Batch, selection: Selection) => void;

/** The members of an index who meet a viewer's criteria. */
export class Selection {
  /** The slots of the viewer and of those blocked either way. A scan does not leave them out. */
  readonly hidden = new Set<number>();
  readonly #index: MemberIndex;
  readonly #criteria: Criteria;
  readonly #sieve: Sieve;
  readonly #reach: Reach;

  constructor(index: MemberIndex, viewer: Viewer, criteria: Criteria) {
    this.#index = index;
    this.#criteria = criteria;
    this.#sieve = new Sieve(criteria);
    this.#reach = reachOf(criteria.area);
    for (const id of [idWords(viewer.userId), ...unpackIds(viewer.blocked)]) {
      const slot = index.slotOf(id);
      if (slot >= 0) this.hidden.add(slot);
    }
  }

  /** Visits everyone in the groups that may hold a wanted member. */
  scan(visit: Visit): void {
    const cohorts = cohortsFor(this.#criteria);
    let most = FIRST_BATCH_WORDS;
    for (const shelf of this.#index.shelves) {
      if (this.#criteria.refused.includes(shelf.gender)) continue;
      for (let word = 0; word < shelf.groups.length;) {
        word = batch.load(shelf.groups, this.#reach.cellsWithTownInside, cohorts, word, most);
        most += batch.length;
        visit(shelf, batch, this);
      }
    }
  }

  /** Visits these members as a scan does. */
  visit(slots: Set<number>, visit: Visit): void {
    const all = [...slots].map(slot => this.#index.seatAt(slot));
    for (const [shelf, seats] of Map.groupBy(all, seat => seat.shelf)) {
      batch.loadRows(seats.map(seat => seat.row));
      visit(shelf, batch, this);
    }
  }

  /** Leaves in the batch those who meet the criteria. */
  narrow({sheet, groups}: Shelf, visited: Batch): void {
    this.#sieve.narrow(visited, sheet);
    visited.keepInReach(groups, sheet.towns, this.#reach);
  }
}
