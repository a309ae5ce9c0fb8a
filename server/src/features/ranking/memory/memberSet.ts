import {WORDS_PER_COLUMN} from './columns.ts';
import {compareIds, idWords, type IdWords, type PackedIds} from './ids.ts';
import type {MemberIndex} from './memberIndex.ts';
import type {Moves} from './moves.ts';

/** Where the members stood after so many moves. Negative for one who was not in the index. */
interface Whereabouts {
  moves: Moves;
  count: number;
  slots: Int32Array;
}

function spliced(all: Int32Array, at: number, removed: number, added: readonly number[] = []) {
  const result = new Int32Array(all.length - removed + added.length);
  result.set(all.subarray(0, at));
  result.set(added, at);
  result.set(all.subarray(at + removed), at + added.length);
  return result;
}

/** Thousands of members, whose slots are looked up once and then follow the index's moves. */
export class MemberSet {
  /** In order, four words each. */
  readonly #ids: Int32Array;
  #whereabouts: Whereabouts | null;
  /** Added since the slots were last brought up to date. */
  #unplaced: IdWords[];

  private constructor(ids: Int32Array, whereabouts: Whereabouts | null, unplaced: IdWords[]) {
    this.#ids = ids;
    this.#whereabouts = whereabouts;
    this.#unplaced = unplaced;
  }

  static ofSorted(ids: PackedIds): MemberSet {
    const bytes = Buffer.from(ids, 'base64');
    const words = new Int32Array(bytes.length / 4);
    for (let at = 0; at < words.length; at++) words[at] = bytes.readInt32BE(at * 4);
    return new MemberSet(words, null, []);
  }

  /** Of the ids and the slots. */
  get bytes(): number {
    return this.#size * 20;
  }

  with(userId: string): MemberSet {
    const id = idWords(userId);
    const {place, found} = this.#find(id);
    if (found) return this;
    const known = this.#whereabouts;
    const whereabouts = known && {...known, slots: spliced(known.slots, place, 0, [-1])};
    const ids = spliced(this.#ids, place * 4, 0, id);
    return new MemberSet(ids, whereabouts, [...this.#unplaced, id]);
  }

  without(userId: string): MemberSet {
    const {place, found} = this.#find(idWords(userId));
    if (!found) return this;
    const known = this.#whereabouts;
    const whereabouts = known && {...known, slots: spliced(known.slots, place, 1)};
    return new MemberSet(spliced(this.#ids, place * 4, 4), whereabouts, this.#unplaced);
  }

  /** A bit for each slot of the index, good until it next changes; null for an empty set. */
  bitsIn(index: MemberIndex): Int32Array | null {
    if (this.#size === 0) return null;
    const bits = new Int32Array(index.segments.length * WORDS_PER_COLUMN);
    const slots = this.#slotsIn(index);
    for (let place = 0; place < slots.length; place++) {
      const slot = slots[place]!;
      if (slot >= 0) bits[slot >> 5]! |= 1 << slot;
    }
    return bits;
  }

  get #size(): number {
    return this.#ids.length / 4;
  }

  #slotsIn(index: MemberIndex): Int32Array {
    const {moves} = index;
    const known = this.#whereabouts;
    const moved = known?.moves === moves ? moves.since(known.count) : null;
    const slots = known?.slots ?? new Int32Array(this.#size);
    if (moved && moved.length < slots.length) {
      for (const id of [...moved, ...this.#unplaced]) {
        const {place, found} = this.#find(id);
        if (found) slots[place] = index.slotOf(id);
      }
    } else {
      for (let place = 0; place < slots.length; place++)
        slots[place] = index.slotOf(this.#at(place));
    }
    this.#whereabouts = {moves, count: moves.count, slots};
    this.#unplaced = [];
    return slots;
  }

  #at(place: number): IdWords {
    const ids = this.#ids;
    const at = place * 4;
    return [ids[at]!, ids[at + 1]!, ids[at + 2]!, ids[at + 3]!];
  }

  /** Where the id is, or would go. */
  #find(id: IdWords): {place: number; found: boolean} {
    let [low, high] = [0, this.#size];
    while (low < high) {
      const middle = (low + high) >> 1;
      const order = compareIds(this.#at(middle), id);
      if (order === 0) return {place: middle, found: true};
      if (order < 0) low = middle + 1;
      else high = middle;
    }
    return {place: low, found: false};
  }
}
