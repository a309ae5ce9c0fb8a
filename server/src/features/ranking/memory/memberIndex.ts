import {WORDS_PER_COLUMN} from './columns.ts';
import {compareIds, idWords, type IdWords} from './ids.ts';
import type {Listing} from './listing.ts';
import {townNumber} from './places.ts';
import {ROWS_PER_SHEET, Sheet} from './sheet.ts';
import {TRAIT_COUNT, traitOf, type Trait} from './traits.ts';

/** A sheet for one gender, in which the members of a word share a town. */
export interface Shelf {
  sheet: Sheet;
  gender: Trait;
  /** The town of each word in use. */
  towns: number[];
  /** For each row, the next slot whose id begins alike. */
  links: Int32Array;
}

interface Seat {
  shelf: Shelf;
  row: number;
}

const ID_START_BITS = 20;
const NONE = -1;

function startOf([first]: IdWords): number {
  return first >>> (32 - ID_START_BITS);
}

function neighbourhood(gender: Trait, town: number): number {
  return town * TRAIT_COUNT + gender;
}

/** Every listed member. A slot numbers the rows of all shelves in turn. */
export class MemberIndex {
  readonly shelves: Shelf[] = [];
  /** Empty slots by gender and town. They are filled before a new word is taken. */
  readonly #vacancies = new Map<number, number[]>();
  /** The first slot for each beginning of an id. A Map of ids would take ten times the memory. */
  readonly #firstSlots = new Int32Array(2 ** ID_START_BITS).fill(NONE);

  /** The member must not be in the index. */
  add(member: Listing): void {
    const slot = this.#takeSlot(traitOf('gender', member.gender), townNumber(member));
    const {shelf, row} = this.#seatAt(slot);
    shelf.sheet.put(row, member);
    const start = startOf(shelf.sheet.id(row));
    shelf.links[row] = this.#firstSlots[start]!;
    this.#firstSlots[start] = slot;
  }

  remove(userId: string): void {
    const found = this.#locate(userId);
    if (!found) return;
    const {seat, slot, links, link} = found;
    const {shelf, row} = seat;
    links[link] = shelf.links[row]!;
    shelf.sheet.clear(row);
    this.#vacancies.get(neighbourhood(shelf.gender, shelf.towns[row >> 5]!))!.push(slot);
  }

  find(userId: string): Seat | undefined {
    return this.#locate(userId)?.seat;
  }

  #seatAt(slot: number): Seat {
    return {shelf: this.shelves[Math.floor(slot / ROWS_PER_SHEET)]!, row: slot % ROWS_PER_SHEET};
  }

  /** Also says where the link to the member's slot is kept. */
  #locate(userId: string) {
    const id = idWords(userId);
    let links: Int32Array = this.#firstSlots;
    let link = startOf(id);
    for (let slot = links[link]!; slot !== NONE; slot = links[link]!) {
      const seat = this.#seatAt(slot);
      if (compareIds(seat.shelf.sheet.id(seat.row), id) === 0) return {seat, slot, links, link};
      links = seat.shelf.links;
      link = seat.row;
    }
    return undefined;
  }

  #takeSlot(gender: Trait, town: number): number {
    const key = neighbourhood(gender, town);
    const vacant = this.#vacancies.get(key)?.pop();
    if (vacant !== undefined) return vacant;

    const number = this.#shelfWithRoom(gender);
    const word = this.shelves[number]!.towns.push(town) - 1;
    const first = number * ROWS_PER_SHEET + word * 32;
    this.#vacancies.set(
      key,
      Array.from({length: 31}, (_, place) => first + 1 + place),
    );
    return first;
  }

  #shelfWithRoom(gender: Trait): number {
    const open = this.shelves.findIndex(
      shelf => shelf.gender === gender && shelf.towns.length < WORDS_PER_COLUMN,
    );
    if (open >= 0) return open;
    const shelf = {sheet: new Sheet(), gender, towns: [], links: new Int32Array(ROWS_PER_SHEET)};
    return this.shelves.push(shelf) - 1;
  }
}
