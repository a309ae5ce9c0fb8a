import {Batch} from './batch.ts';
import {idWords, unpackIds} from './ids.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {townsIn} from './places.ts';
import {Sieve, type Criteria} from './sieve.ts';

/** The first batches are small, so that a page soon has a last place for the others to beat. */
const FIRST_BATCH_WORDS = 8;

// Queries run to their end without waiting, so they can share one.
const batch = new Batch();

/** The batch is not yet sieved, so that the visitor can first rule members out more cheaply. */
export type Visit = (shelf: Shelf, batch: Batch, sieve: Sieve) => void;

/** The members of an index who meet a viewer's criteria. */
export class Selection {
  /** The slots of the viewer and of those blocked either way. A scan does not leave them out. */
  readonly hidden = new Set<number>();
  readonly #index: MemberIndex;
  readonly #criteria: Criteria;
  readonly #sieve: Sieve;
  readonly #reach: Uint8Array;

  constructor(index: MemberIndex, viewer: Viewer, criteria: Criteria) {
    this.#index = index;
    this.#criteria = criteria;
    this.#sieve = new Sieve(criteria);
    this.#reach = townsIn(criteria.area);
    for (const id of [idWords(viewer.userId), ...unpackIds(viewer.blocked)]) {
      const slot = index.slotOf(id);
      if (slot >= 0) this.hidden.add(slot);
    }
  }

  /** Visits everyone of a wanted kind in the area. */
  scan(visit: Visit): void {
    let most = FIRST_BATCH_WORDS;
    for (const shelf of this.#index.shelves) {
      if (shelf.kind.traits.some(trait => this.#criteria.refused.includes(trait))) continue;
      for (let word = 0; word < shelf.towns.length;) {
        word = batch.load(shelf.towns, this.#reach, word, most);
        most += batch.length;
        visit(shelf, batch, this.#sieve);
      }
    }
  }

  /** Visits these members as a scan does. */
  visit(slots: Set<number>, visit: Visit): void {
    const inReach = [...slots]
      .map(slot => this.#index.seatAt(slot))
      .filter(({shelf, row}) => this.#reach[shelf.towns[row >> 5]!] === 1);
    for (const [shelf, seats] of Map.groupBy(inReach, seat => seat.shelf)) {
      batch.loadRows(seats.map(seat => seat.row));
      visit(shelf, batch, this.#sieve);
    }
  }
}
