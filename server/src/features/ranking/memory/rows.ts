import type {Answers, Gender, Goal} from '#contract/catalogue/ids';
import {birthSpan} from './ages.ts';
import {idWords, type IdWords} from './ids.ts';
import {FACT, LABEL, TASTE} from './layout.ts';
import {interestMask, valueMask} from './masks.ts';
import {outlookOf} from './outlooks.ts';
import {townNumber, type Home} from './places.ts';
import {answerTraits, FLAGS, NO_TRAITS, refusedTraits, union, type Preferences} from './traits.ts';

/** What matching knows about a member. */
export interface Matchable extends Answers, Home, Preferences {
  userId: string;
  gender: Gender;
  birthDate: string;
  hideAge: boolean;
  goal: Goal;
  values: readonly string[];
  interests: readonly string[];
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number | null;
}

/** A member whom others can find, by their approved revision. Times are Unix seconds. */
export interface Listing extends Matchable {
  hasPhotos: boolean;
  verified: boolean;
  hiddenFromSearch: boolean;
  openToFriendship: boolean;
  incognito: boolean;
  joinedAt: number;
  boostedUntil: number | null;
}

const {WORDS: LABEL_WORDS, JOINED_AT, BOOSTED_UNTIL} = LABEL;
const GROWTH = 1.25;

function write(words: Int32Array, at: number, values: readonly number[]): void {
  for (let place = 0; place < values.length; place++) words[at + place] = values[place]!;
}

function resized(words: Int32Array, length: number): Int32Array {
  const copy = new Int32Array(length);
  copy.set(words.subarray(0, length));
  return copy;
}

/** Members packed into typed arrays, in no particular order. */
export class Rows {
  length = 0;
  /** No boost here lasts beyond this. */
  lastBoostEnd = 0;
  tastes: Int32Array = new Int32Array(0);
  facts: Int32Array = new Int32Array(0);
  #labels: Int32Array = new Int32Array(0);

  get bytes(): number {
    return this.tastes.byteLength + this.facts.byteLength + this.#labels.byteLength;
  }

  add(member: Listing): void {
    if (this.length === this.#capacity) this.#resize(Math.ceil(this.length * GROWTH) + 2);
    const row = this.length++;
    const summary =
      valueMask(member.values) |
      (member.interests.length << TASTE.INTEREST_COUNT_SHIFT) |
      (member.values.length << TASTE.VALUE_COUNT_SHIFT);
    const traits = union(
      answerTraits(member),
      member.hasPhotos ? NO_TRAITS : FLAGS.noPhotos,
      member.verified ? NO_TRAITS : FLAGS.unverified,
      member.openToFriendship ? NO_TRAITS : FLAGS.closedToFriendship,
      member.hiddenFromSearch ? FLAGS.hiddenFromSearch : NO_TRAITS,
      member.incognito ? FLAGS.incognito : NO_TRAITS,
    );
    const {earliest, latest} = birthSpan(member);
    const sought = member.ageMin | (member.ageMax << 8);
    const town = townNumber(member);
    const refused = refusedTraits(member);

    write(this.tastes, row * TASTE.WORDS, [summary, outlookOf(member)]);
    write(this.tastes, row * TASTE.WORDS + TASTE.INTERESTS, interestMask(member.interests));
    write(this.facts, row * FACT.WORDS + FACT.TRAITS, traits);
    write(this.facts, row * FACT.WORDS + FACT.REFUSED, refused);
    write(this.facts, row * FACT.WORDS + FACT.BORN_EARLIEST, [earliest, latest, sought, town]);
    write(this.#labels, row * LABEL_WORDS, idWords(member.userId));
    write(this.#labels, row * LABEL_WORDS + JOINED_AT, [member.joinedAt, member.boostedUntil ?? 0]);
    this.lastBoostEnd = Math.max(this.lastBoostEnd, member.boostedUntil ?? 0);
  }

  /** The last row takes the place of the removed one. */
  remove(row: number): void {
    const last = --this.length;
    const fill = (words: Int32Array, width: number) =>
      words.copyWithin(row * width, last * width, (last + 1) * width);
    fill(this.tastes, TASTE.WORDS);
    fill(this.facts, FACT.WORDS);
    fill(this.#labels, LABEL_WORDS);
    if (this.length * 2 < this.#capacity) this.#resize(this.length);
  }

  /** The member's row, or -1. */
  find([a, b, c, d]: IdWords): number {
    const labels = this.#labels;
    for (let row = 0, at = 0; row < this.length; row++, at += LABEL_WORDS) {
      if (labels[at] !== a) continue;
      if (labels[at + 1] === b && labels[at + 2] === c && labels[at + 3] === d) return row;
    }
    return -1;
  }

  id(row: number): IdWords {
    const labels = this.#labels;
    const at = row * LABEL_WORDS;
    return [labels[at]!, labels[at + 1]!, labels[at + 2]!, labels[at + 3]!];
  }

  town(row: number): number {
    return this.facts[row * FACT.WORDS + FACT.TOWN]!;
  }

  joinedAt(row: number): number {
    return this.#labels[row * LABEL_WORDS + JOINED_AT]! >>> 0;
  }

  /** Visits those who joined at the second `range.floor`, which may rise meanwhile, or later. */
  forEachJoinedSince(range: {floor: number}, visit: (row: number) => void): void {
    for (let row = 0; row < this.length; row++) {
      if (this.joinedAt(row) >= range.floor) visit(row);
    }
  }

  boostedUntil(row: number): number {
    return this.#labels[row * LABEL_WORDS + BOOSTED_UNTIL]! >>> 0;
  }

  get #capacity(): number {
    return this.facts.length / FACT.WORDS;
  }

  #resize(capacity: number): void {
    this.tastes = resized(this.tastes, capacity * TASTE.WORDS);
    this.facts = resized(this.facts, capacity * FACT.WORDS);
    this.#labels = resized(this.#labels, capacity * LABEL_WORDS);
  }
}
