import {WORDS_PER_COLUMN} from './columns.ts';
import {idWords, type IdWords} from './ids.ts';
import type {Listing} from './listing.ts';
import {townNumber} from './places.ts';
import {ROWS_PER_SHEET, Sheet} from './sheet.ts';
import {FLAGS, traitOf, type Trait} from './traits.ts';

/** Members who share some traits, so that a list that refuses one of them can skip them all. */
interface Kind {
  traits: Trait[];
  byTown: Map<number, Neighbourhood>;
}

/** A sheet for one kind of member, in which the members of a word share a town. */
export interface Shelf {
  sheet: Sheet;
  kind: Kind;
  /** The slot of its first row. */
  firstSlot: number;
  /** The town of each word in use. */
  towns: number[];
  /** For each row, the next slot whose id begins alike. */
  links: Int32Array;
}

/** The words of one kind in one town. Their empty slots are filled before more are taken. */
interface Neighbourhood {
  words: number;
  vacancies: number[];
}

/** A large town takes up to a cache line of words at a time, so that they are read together. */
const RUN_MAX = 16;
/** Splitting a town that has fewer members would mostly add empty slots. */
const SPLIT_FROM = 128;
const ID_START_BITS = 20;
const NONE = -1;

function startOf([first]: IdWords): number {
  return first >>> (32 - ID_START_BITS);
}

/** Every listed member. A slot numbers the rows of all shelves in turn. */
export class MemberIndex {
  readonly shelves: Shelf[] = [];
  readonly #kinds = new Map<string, Kind>();
  /** The first slot for each beginning of an id. A Map of ids would take ten times the memory. */
  readonly #firstSlots = new Int32Array(2 ** ID_START_BITS).fill(NONE);

  /** The member must not be in the index. */
  add(member: Listing): void {
    const town = townNumber(member);
    const slot = this.#takeSlot(this.#kindOf(member, town), town);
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
    shelf.kind.byTown.get(shelf.towns[row >> 5]!)!.vacancies.push(slot);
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

  /** Most members are closed to friendship, and are kept apart so that Find friends reads less. */
  #kindOf({gender, openToFriendship}: Listing, town: number): Kind {
    const mixed = this.#kindWith([traitOf('gender', gender)]);
    const home = mixed.byTown.get(town);
    const isSmall = !home || home.words * 32 - home.vacancies.length < SPLIT_FROM;
    if (openToFriendship || isSmall) return mixed;
    return this.#kindWith([...mixed.traits, FLAGS.closedToFriendship]);
  }

  #kindWith(traits: Trait[]): Kind {
    const key = traits.join();
    let kind = this.#kinds.get(key);
    if (!kind) this.#kinds.set(key, (kind = {traits, byTown: new Map()}));
    return kind;
  }

  #takeSlot(kind: Kind, town: number): number {
    let home = kind.byTown.get(town);
    if (!home) kind.byTown.set(town, (home = {words: 0, vacancies: []}));
    if (home.vacancies.length === 0) {
      const {towns, firstSlot} = this.#shelfWithRoom(kind);
      const run = Math.min(1 + (home.words >> 3), RUN_MAX, WORDS_PER_COLUMN - towns.length);
      const first = firstSlot + towns.length * 32;
      towns.push(...new Array<number>(run).fill(town));
      home.words += run;
      home.vacancies = Array.from({length: run * 32}, (_, place) => first + place);
    }
    return home.vacancies.pop()!;
  }

  #shelfWithRoom(kind: Kind): Shelf {
    const {shelves} = this;
    const open = shelves.find(one => one.kind === kind && one.towns.length < WORDS_PER_COLUMN);
    if (open) return open;
    const firstSlot = shelves.length * ROWS_PER_SHEET;
    const links = new Int32Array(ROWS_PER_SHEET);
    shelves.push({sheet: new Sheet(), kind, firstSlot, towns: [], links});
    return shelves.at(-1)!;
  }
}
