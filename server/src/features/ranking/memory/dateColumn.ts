import {DATE_BITS} from './ages.ts';
import type {Batch} from './batch.ts';
import {WORDS_PER_COLUMN} from './columns.ts';

/** A day's searches compare with about sixty dates, one for each age. */
const COMPARISONS_KEPT = 96;
const WORDS_WORTH_KEEPING = WORDS_PER_COLUMN / 2;

/** A date for each row of a sheet, which is compared with another for 32 rows at once. */
export class DateColumn {
  /** For each word, the binary digits of its dates, the lowest first. */
  readonly #digits = new Int32Array(WORDS_PER_COLUMN * DATE_BITS);
  readonly #scratch = new Int32Array(WORDS_PER_COLUMN);
  readonly #comparisons = new Map<number, Int32Array>();

  set(row: number, date: number): void {
    const word = row >> 5;
    for (let place = 0; place < DATE_BITS; place++) {
      assign(this.#digits, word * DATE_BITS + place, row, (date >> place) & 1);
    }
    for (const [limit, later] of this.#comparisons) assign(later, word, row, Number(date > limit));
  }

  /** The rows whose date is after the limit, word by word. It holds for the batch's words. */
  after(limit: number, {words, length}: Batch): Int32Array {
    const comparisons = this.#comparisons;
    const known = comparisons.get(limit);
    if (known) return known;

    if (length < WORDS_WORTH_KEEPING) {
      for (let place = 0; place < length; place++) {
        this.#scratch[words[place]!] = this.#compare(words[place]!, limit);
      }
      return this.#scratch;
    }
    const later = this.#scratch.map((_, word) => this.#compare(word, limit));
    if (comparisons.size === COMPARISONS_KEPT) comparisons.delete(comparisons.keys().next().value!);
    comparisons.set(limit, later);
    return later;
  }

  #compare(word: number, limit: number): number {
    let later = 0;
    for (let place = 0; place < DATE_BITS; place++) {
      const ones = this.#digits[word * DATE_BITS + place]!;
      later = (limit >> place) & 1 ? later & ones : later | ones;
    }
    return later;
  }
}

function assign(words: Int32Array, at: number, row: number, bit: number): void {
  words[at] = (words[at]! & ~(1 << row)) | (bit << row);
}
