import {DATE_BITS} from './ages.ts';
import {WORDS_PER_COLUMN} from './columns.ts';

/** A day's searches compare with about sixty dates, one for each age. */
const COMPARISONS_KEPT = 96;

/** A date for each row of a sheet, which is compared with another for 32 rows at once. */
export class DateColumn {
  /** For each word, the binary digits of its dates, the lowest first. */
  readonly #digits = new Int32Array(WORDS_PER_COLUMN * DATE_BITS);
  readonly #comparisons = new Map<number, Int32Array>();

  set(row: number, date: number): void {
    const word = row >> 5;
    for (let place = 0; place < DATE_BITS; place++) {
      assign(this.#digits, word * DATE_BITS + place, row, (date >> place) & 1);
    }
    for (const [limit, later] of this.#comparisons) assign(later, word, row, Number(date > limit));
  }

  /** The rows whose date is after the limit, word by word. */
  after(limit: number): Int32Array {
    const comparisons = this.#comparisons;
    let later = comparisons.get(limit);
    if (!later) {
      later = new Int32Array(WORDS_PER_COLUMN);
      for (let word = 0; word < later.length; word++) later[word] = this.#compare(word, limit);
      if (comparisons.size === COMPARISONS_KEPT)
        comparisons.delete(comparisons.keys().next().value!);
      comparisons.set(limit, later);
    }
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
