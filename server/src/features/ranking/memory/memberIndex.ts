import {WORDS_PER_COLUMN} from './columns.ts';
import {groupOf} from './groups.ts';
import {idWords, type IdWords} from './ids.ts';
import type {Listing} from './listing.ts';
import {ROWS_PER_TABLE, ColumnTable} from './columnTable.ts';
import {TRAIT_COUNT, traitOf, type Trait} from './traits.ts';

/** A table for one gender, in which the members of a word share a group. */
export interface Segment {
  table: ColumnTable;
  gender: Trait;
  /** The slot of its first row. */
  firstSlot: number;
  /** The group of each word in use. */
  groups: number[];
  /** For each row, the next slot whose id begins alike. */
  links: Int32Array;
  /** For each row, its profile's number. */
  numbers: Int32Array;
}

/** The words of one gender in one group. Their empty slots are filled before more are taken. */
interface GroupSpace {
  words: number;
  vacancies: number[];
}

/** A large group takes up to a cache line of words at a time, so that they are read together. */
const RUN_MAX = 16;
const ID_START_BITS = 20;
const NONE = -1;

function startOf([first]: IdWords): number {
  return first >>> (32 - ID_START_BITS);
}

function keyOf(gender: Trait, group: number): number {
  return group * TRAIT_COUNT + gender;
}

/** Every listed member. A slot numbers the rows of all segments in turn. */
export class MemberIndex {
  readonly segments: Segment[] = [];
  readonly #spaces = new Map<number, GroupSpace>();
  /** The first slot for each beginning of an id. A Map of ids would take ten times the memory. */
  readonly #firstSlots = new Int32Array(2 ** ID_START_BITS).fill(NONE);
  #slotByNumber = new Int32Array(0);

  /** The member must not be in the index. */
  add(member: Listing): void {
    const slot = this.#takeSlot(traitOf('gender', member.gender), groupOf(member));
    const {segment, row} = this.locate(slot);
    segment.table.put(row, member);
    this.#noteNumber(member.number, slot);
    segment.numbers[row] = member.number;
    const start = startOf(segment.table.id(row));
    segment.links[row] = this.#firstSlots[start]!;
    this.#firstSlots[start] = slot;
  }

  remove(userId: string): void {
    const id = idWords(userId);
    const slot = this.slotOf(id);
    if (slot === NONE) return;
    const {segment, row} = this.locate(slot);

    let links: Int32Array = this.#firstSlots;
    let link = startOf(id);
    while (links[link] !== slot) {
      const earlier = this.locate(links[link]!);
      [links, link] = [earlier.segment.links, earlier.row];
    }
    links[link] = segment.links[row]!;
    segment.table.clear(row);
    this.#slotByNumber[segment.numbers[row]!] = NONE;
    this.#spaces.get(keyOf(segment.gender, segment.groups[row >> 5]!))!.vacancies.push(slot);
  }

  /** Negative if the member is not here. */
  slotOf(id: IdWords): number {
    let slot = this.#firstSlots[startOf(id)]!;
    while (slot !== NONE) {
      const {segment, row} = this.locate(slot);
      if (segment.table.holds(row, id)) break;
      slot = segment.links[row]!;
    }
    return slot;
  }

  /** A bit for each slot, set for the profiles with these numbers. */
  slotBitsOf(lists: readonly (readonly number[])[]): Int32Array {
    const bits = new Int32Array(this.segments.length * WORDS_PER_COLUMN);
    const slots = this.#slotByNumber;
    for (const numbers of lists) {
      for (let place = 0; place < numbers.length; place++) {
        const slot = slots[numbers[place]!] ?? NONE;
        if (slot !== NONE) bits[slot >> 5]! |= 1 << slot;
      }
    }
    return bits;
  }

  /** The Unix second of a member's first approval; null if they are not here. */
  joinedAt(userId: string): number | null {
    const slot = this.slotOf(idWords(userId));
    if (slot === NONE) return null;
    const {segment, row} = this.locate(slot);
    return segment.table.joinedAt.ofRow[row]!;
  }

  locate(slot: number): {segment: Segment; row: number} {
    return {segment: this.segments[Math.floor(slot / ROWS_PER_TABLE)]!, row: slot % ROWS_PER_TABLE};
  }

  #noteNumber(number: number, slot: number): void {
    const known = this.#slotByNumber;
    if (number >= known.length) {
      this.#slotByNumber = new Int32Array(Math.ceil((number + 1) * 1.25)).fill(NONE);
      this.#slotByNumber.set(known);
    }
    this.#slotByNumber[number] = slot;
  }

  #takeSlot(gender: Trait, group: number): number {
    const key = keyOf(gender, group);
    let space = this.#spaces.get(key);
    if (!space) this.#spaces.set(key, (space = {words: 0, vacancies: []}));
    if (space.vacancies.length === 0) {
      const {groups, firstSlot} = this.#segmentWithRoom(gender);
      const run = Math.min(1 + (space.words >> 3), RUN_MAX, WORDS_PER_COLUMN - groups.length);
      const first = firstSlot + groups.length * 32;
      groups.push(...new Array<number>(run).fill(group));
      space.words += run;
      space.vacancies = Array.from({length: run * 32}, (_, place) => first + place);
    }
    return space.vacancies.pop()!;
  }

  #segmentWithRoom(gender: Trait): Segment {
    const {segments} = this;
    const open = segments.find(
      one => one.gender === gender && one.groups.length < WORDS_PER_COLUMN,
    );
    if (open) return open;
    const firstSlot = segments.length * ROWS_PER_TABLE;
    const [links, numbers] = [new Int32Array(ROWS_PER_TABLE), new Int32Array(ROWS_PER_TABLE)];
    segments.push({table: new ColumnTable(), gender, firstSlot, groups: [], links, numbers});
    return segments.at(-1)!;
  }
}
