import {DATE_BITS} from './ages.ts';
import {WORDS_PER_COLUMN} from './columns.ts';

/** A date for each row of a table, which is compared with another for 32 rows at once. */
export class DateColumn {
  /** For each word, the binary digits of its dates, the lowest first. */
  readonly #digits = new Int32Array(WORDS_PER_COLUMN * DATE_BITS);
  /** For each word, bounds on its dates. They settle most comparisons, as a word holds one cohort. */
  readonly #first = new Int32Array(WORDS_PER_COLUMN).fill(2 ** DATE_BITS);
  readonly #last = new Int32Array(WORDS_PER_COLUMN);

  set(row: number, date: number): void {
    const word = row >> 5;
    for (let place = 0; place < DATE_BITS; place++) {
      const at = word * DATE_BITS + place;
      this.#digits[at] = (this.#digits[at]! & ~(1 << row)) | (((date >> place) & 1) << row);
    }
    this.#first[word] = Math.min(this.#first[word]!, date);
    this.#last[word] = Math.max(this.#last[word]!, date);
  }

  /** Those of the word's rows whose date is after the limit. */
  after(limit: number, word: number, rows: number): number {
    if (this.#first[word]! > limit) return rows;
    if (this.#last[word]! <= limit) return 0;
    let later = 0;
    for (let place = DATE_BITS - 1, tied = rows; place >= 0 && tied !== 0; place--) {
      const ones = this.#digits[word * DATE_BITS + place]!;
      const differing = tied & (ones ^ -((limit >> place) & 1));
      later |= differing & ones;
      tied ^= differing;
    }
    return later;
  }
}
