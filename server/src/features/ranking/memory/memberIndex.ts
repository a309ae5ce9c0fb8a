import {WORDS_PER_COLUMN} from './columns.ts';
import {groupOf} from './groups.ts';
import {idWords, type IdWords} from './ids.ts';
import type {Listing} from './listing.ts';
import {ROWS_PER_SHEET, Sheet} from './sheet.ts';
import {TRAIT_COUNT, traitOf, type Trait} from './traits.ts';

/** A sheet for one gender, in which the members of a word share a group. */
export interface Shelf {
  sheet: Sheet;
  gender: Trait;
  /** The slot of its first row. */
  firstSlot: number;
  /** The group of each word in use. */
  groups: number[];
  /** For each row, the next slot whose id begins alike. */
  links: Int32Array;
}

/** The words of one gender in one group. Their empty slots are filled before more are taken. */
interface Neighbourhood {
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

/** Every listed member. A slot numbers the rows of all shelves in turn. */
export class MemberIndex {
  readonly shelves: Shelf[] = [];
  readonly #neighbourhoods = new Map<number, Neighbourhood>();
  /** The first slot for each beginning of an id. A Map of ids would take ten times the memory. */
  readonly #firstSlots = new Int32Array(2 ** ID_START_BITS).fill(NONE);

  /** The member must not be in the index. */
  add(member: Listing): void {
    const slot = this.#takeSlot(traitOf('gender', member.gender), groupOf(member));
    const {shelf, row} = this.seatAt(slot);
    shelf.sheet.put(row, member);
    const start = startOf(shelf.sheet.id(row));
    shelf.links[row] = this.#firstSlots[start]!;
    this.#firstSlots[start] = slot;
  }

  remove(userId: string): void {
    const id = idWords(userId);
    const slot = this.slotOf(id);
    if (slot === NONE) return;
    const {shelf, row} = this.seatAt(slot);

    let links: Int32Array = this.#firstSlots;
    let link = startOf(id);
    while (links[link] !== slot) {
      const earlier = this.seatAt(links[link]!);
      [links, link] = [earlier.shelf.links, earlier.row];
    }
    links[link] = shelf.links[row]!;
    shelf.sheet.clear(row);
    this.#neighbourhoods.get(keyOf(shelf.gender, shelf.groups[row >> 5]!))!.vacancies.push(slot);
  }

  /** Negative if the member is not here. */
  slotOf(id: IdWords): number {
    let slot = this.#firstSlots[startOf(id)]!;
    while (slot !== NONE) {
      const {shelf, row} = this.seatAt(slot);
      if (shelf.sheet.holds(row, id)) break;
      slot = shelf.links[row]!;
    }
    return slot;
  }

  seatAt(slot: number): {shelf: Shelf; row: number} {
    return {shelf: this.shelves[Math.floor(slot / ROWS_PER_SHEET)]!, row: slot % ROWS_PER_SHEET};
  }

  #takeSlot(gender: Trait, group: number): number {
    const key = keyOf(gender, group);
    let home = this.#neighbourhoods.get(key);
    if (!home) this.#neighbourhoods.set(key, (home = {words: 0, vacancies: []}));
    if (home.vacancies.length === 0) {
      const {groups, firstSlot} = this.#shelfWithRoom(gender);
      const run = Math.min(1 + (home.words >> 3), RUN_MAX, WORDS_PER_COLUMN - groups.length);
      const first = firstSlot + groups.length * 32;
      groups.push(...new Array<number>(run).fill(group));
      home.words += run;
      home.vacancies = Array.from({length: run * 32}, (_, place) => first + place);
    }
    return home.vacancies.pop()!;
  }

  #shelfWithRoom(gender: Trait): Shelf {
    const {shelves} = this;
    const open = shelves.find(one => one.gender === gender && one.groups.length < WORDS_PER_COLUMN);
    if (open) return open;
    const firstSlot = shelves.length * ROWS_PER_SHEET;
    const links = new Int32Array(ROWS_PER_SHEET);
    shelves.push({sheet: new Sheet(), gender, firstSlot, groups: [], links});
    return shelves.at(-1)!;
  }
}
