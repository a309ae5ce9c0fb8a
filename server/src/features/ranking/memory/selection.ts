import {Batch} from './batch.ts';
import {hasTrait} from './columns.ts';
import {idWords, unpackIds} from './ids.ts';
import type {Viewer} from './listing.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {townsIn} from './places.ts';
import {Sieve, type Criteria} from './sieve.ts';
import {FLAGS} from './traits.ts';

/** The first batches are small, so that a page soon has a last place for the others to beat. */
const FIRST_BATCH_WORDS = 8;
const INCOGNITO = hasTrait(FLAGS.incognito);

// Queries run to their end without waiting, so they can share one.
const batch = new Batch();

/** The batch is not yet sieved, so that the visitor can first rule members out more cheaply. */
export type Visit = (shelf: Shelf, batch: Batch, sieve: Sieve) => void;

/** The members of an index who meet a viewer's criteria. */
export class Selection {
  /** The slots of the viewer and of those blocked either way. A scan does not leave them out. */
  readonly hidden = new Set<number>();
  readonly #index: MemberIndex;
  readonly #viewer: Viewer;
  readonly #criteria: Criteria;
  readonly #publicSieve: Sieve;
  readonly #reach: Uint8Array;

  constructor(index: MemberIndex, viewer: Viewer, criteria: Criteria) {
    this.#index = index;
    this.#viewer = viewer;
    this.#criteria = criteria;
    this.#publicSieve = new Sieve({...criteria, refused: [...criteria.refused, FLAGS.incognito]});
    this.#reach = townsIn(criteria.area);
    for (const id of [idWords(viewer.userId), ...unpackIds(viewer.blocked)]) {
      const slot = index.slotOf(id);
      if (slot >= 0) this.hidden.add(slot);
    }
  }

  /** Visits everyone of a wanted gender in the area, with a sieve that refuses the incognito. */
  scan(visit: Visit): void {
    let most = FIRST_BATCH_WORDS;
    for (const shelf of this.#index.shelves) {
      if (this.#criteria.refused.includes(shelf.gender)) continue;
      for (let word = 0; word < shelf.towns.length;) {
        word = batch.load(shelf.towns, this.#reach, word, most);
        most += batch.length;
        visit(shelf, batch, this.#publicSieve);
      }
    }
  }

  /** Visits these members as a scan does. */
  visit(slots: Set<number>, visit: Visit): void {
    this.#visitEach(slots, this.#publicSieve, visit);
  }

  /** Visits the incognito members who let the viewer see them. */
  visitUnmasked(visit: Visit): void {
    const slots = new Set<number>();
    for (const id of unpackIds(this.#viewer.acquaintances)) {
      const slot = this.#index.slotOf(id);
      if (slot < 0) continue;
      const {shelf, row} = this.#index.seatAt(slot);
      if (shelf.sheet.has(row, INCOGNITO) && !this.hidden.has(slot)) slots.add(slot);
    }
    if (slots.size > 0) this.#visitEach(slots, new Sieve(this.#criteria), visit);
  }

  #visitEach(slots: Set<number>, sieve: Sieve, visit: Visit): void {
    const inReach = [...slots]
      .map(slot => this.#index.seatAt(slot))
      .filter(({shelf, row}) => this.#reach[shelf.towns[row >> 5]!] === 1);
    for (const [shelf, seats] of Map.groupBy(inReach, seat => seat.shelf)) {
      batch.loadRows(seats.map(seat => seat.row));
      visit(shelf, batch, sieve);
    }
  }
}
