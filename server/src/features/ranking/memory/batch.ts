import type {BirthLimits} from './ages.ts';
import {WORDS_PER_COLUMN} from './columns.ts';
import {COHORT_BITS, COHORT_MASK} from './groups.ts';
import type {Reach} from './places.ts';
import type {ColumnTable} from './columnTable.ts';

/**
 * Some words of one table, each with a mask of the members still in the running. Every step is a
 * small loop over plain arrays, which V8 compiles early and keeps compiled.
 */
export class Batch {
  readonly words = new Int32Array(WORDS_PER_COLUMN);
  readonly masks = new Int32Array(WORDS_PER_COLUMN);
  length = 0;

  /** Takes up to `most` words, from `start` on, whose cell and cohort are wanted. Returns where it stopped. */
  load(
    groups: readonly number[],
    cells: Uint8Array,
    cohorts: Uint8Array,
    start: number,
    most: number,
  ): number {
    const {words} = this;
    let length = 0;
    let word = start;
    for (; word < groups.length && length < most; word++) {
      words[length] = word;
      const group = groups[word]!;
      length += cells[group >> COHORT_BITS]! & cohorts[group & COHORT_MASK]!;
    }
    this.length = length;
    this.masks.fill(-1, 0, length);
    return word;
  }

  loadRows(rows: Iterable<number>): void {
    const masks = new Map<number, number>();
    for (const row of rows) masks.set(row >> 5, (masks.get(row >> 5) ?? 0) | (1 << row));
    this.length = masks.size;
    this.words.set([...masks.keys()]);
    this.masks.set([...masks.values()]);
  }

  loadFirstWords(count: number): void {
    for (let word = 0; word < count; word++) this.words[word] = word;
    this.masks.fill(-1, 0, count);
    this.length = count;
  }

  keepInAny(bits: Int32Array, columns: Int32Array): void {
    const {words, masks, length} = this;
    for (let place = 0; place < length; place++) {
      const word = words[place]!;
      let found = 0;
      for (let at = 0; at < columns.length; at++) found |= bits[columns[at]! + word]!;
      masks[place]! &= found;
    }
  }

  dropInAny(bits: Int32Array, columns: Int32Array): void {
    for (let at = 0; at < columns.length; at += 4) {
      const next = (step: number) => columns[Math.min(at + step, columns.length - 1)]!;
      this.#dropInFour(bits, next(0), next(1), next(2), next(3));
    }
  }

  keepBorn({bornEarliest, bornLatest}: ColumnTable, {after, by}: BirthLimits): void {
    const {words, masks, length} = this;
    for (let place = 0; place < length; place++) {
      const youngEnough = bornLatest.after(after, words[place]!, masks[place]!);
      masks[place] = youngEnough & ~bornEarliest.after(by, words[place]!, youngEnough);
    }
  }

  keepActiveSince({activeOn}: ColumnTable, day: number): void {
    const {words, masks, length} = this;
    for (let place = 0; place < length; place++) {
      masks[place] = activeOn.after(day - 1, words[place]!, masks[place]!);
    }
  }

  /** Keeps the words whose number reaches the minimum. */
  keepWords(numbers: Uint32Array, min: number): void {
    const {words, masks, length} = this;
    for (let place = 0; place < length; place++) {
      if (numbers[words[place]!]! < min) masks[place] = 0;
    }
  }

  /** Keeps those whose town is inside. Only a cell on the area's edge is checked member by member. */
  keepInReach(groups: readonly number[], towns: Uint32Array, reach: Reach): void {
    const {words, masks, length} = this;
    const {townsInside, cellsWithTownOutside} = reach;
    for (let place = 0; place < length; place++) {
      const word = words[place]!;
      if (cellsWithTownOutside[groups[word]! >> COHORT_BITS] === 0) continue;
      let kept = 0;
      for (let left = masks[place]!; left !== 0;) {
        const bit = 31 - Math.clz32(left);
        left ^= 1 << bit;
        kept |= townsInside[towns[word * 32 + bit]!]! << bit;
      }
      masks[place] = kept;
    }
  }

  /** Drops the words in which nobody is left, so that later steps skip them. */
  compact(): void {
    const {words, masks, length} = this;
    let kept = 0;
    for (let place = 0; place < length; place++) {
      const mask = masks[place]!;
      words[kept] = words[place]!;
      masks[kept] = mask;
      kept += Number(mask !== 0);
    }
    this.length = kept;
  }

  count(): number {
    const {masks, length} = this;
    let total = 0;
    for (let place = 0; place < length; place++) total += countBits(masks[place]!);
    return total;
  }

  forEachRow(visit: (row: number) => void): void {
    for (let place = 0; place < this.length; place++) {
      for (let left = this.masks[place]!; left !== 0;) {
        const bit = 31 - Math.clz32(left);
        left ^= 1 << bit;
        visit(this.words[place]! * 32 + bit);
      }
    }
  }

  #dropInFour(bits: Int32Array, a: number, b: number, c: number, d: number): void {
    const {words, masks, length} = this;
    for (let place = 0; place < length; place++) {
      const word = words[place]!;
      masks[place]! &= ~(bits[a + word]! | bits[b + word]! | bits[c + word]! | bits[d + word]!);
    }
  }
}

function countBits(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
