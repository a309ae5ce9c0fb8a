import {Batch} from './batch.ts';
import type {MemberIndex, Shelf} from './memberIndex.ts';
import {townsIn} from './places.ts';
import {Sieve, type Criteria} from './sieve.ts';
import {FLAGS} from './traits.ts';

/** The first batches are small, so that a page soon has a last place for the others to beat. */
const FIRST_BATCH_WORDS = 8;

// Queries run to their end without waiting, so they can share one.
const batch = new Batch();

type Visit = (shelf: Shelf, batch: Batch) => void;

/** The members of an index who meet the criteria. */
export class Selection {
  /** Refuses everyone incognito. */
  readonly sieve: Sieve;
  /** Admits only the incognito, for the few who know the viewer. */
  readonly incognitoSieve: Sieve;
  readonly #index: MemberIndex;
  readonly #criteria: Criteria;
  readonly #reach: Uint8Array;

  constructor(index: MemberIndex, criteria: Criteria) {
    this.sieve = new Sieve({...criteria, refused: [...criteria.refused, FLAGS.incognito]});
    this.incognitoSieve = new Sieve(criteria, FLAGS.incognito);
    this.#index = index;
    this.#criteria = criteria;
    this.#reach = townsIn(criteria.area);
  }

  /** Visits everyone of the right gender in the area, not yet sieved. */
  forEachBatch(visit: Visit): void {
    let most = FIRST_BATCH_WORDS;
    for (const shelf of this.#index.shelves) {
      if (this.#criteria.refused.includes(shelf.gender)) continue;
      for (let word = 0; word < shelf.towns.length;) {
        word = batch.load(shelf.towns, this.#reach, word, most);
        most += batch.length;
        visit(shelf, batch);
      }
    }
  }

  /** Visits each of the given members who is in the area as a batch of one, not yet sieved. */
  forEachOf(userIds: Iterable<string>, visit: Visit): void {
    for (const userId of userIds) {
      const seat = this.#index.find(userId);
      if (!seat || this.#reach[seat.shelf.towns[seat.row >> 5]!] === 0) continue;
      batch.loadRows(seat.row, seat.row + 1);
      visit(seat.shelf, batch);
    }
  }
}
