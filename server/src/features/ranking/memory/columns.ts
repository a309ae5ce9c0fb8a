import {INTERESTS, VALUES} from '#contract/catalogue/ids';
import type {Range} from '#contract/common/text';
import {SCORED_VIEWS} from '#contract/members/score';
import {AGE} from '#contract/profile/limits';
import {ANY_LANGUAGE} from './languages.ts';
import {allBut, TRAIT_COUNT, type Trait} from './traits.ts';

// A column holds one yes-or-no fact about every member of a table, 32 members to a word, so one
// operation tests 32 of them. A column is known by the place of its first word.

/** Not a power of two, which would make all columns compete for the same lines of the cache. */
export const WORDS_PER_COLUMN = 1040;

let wordsUsed = 0;

function newColumns(count: number): (place: number) => number {
  const first = wordsUsed;
  wordsUsed += count * WORDS_PER_COLUMN;
  return place => first + place * WORDS_PER_COLUMN;
}

function newColumnsFor<Id>(ids: readonly Id[]): (id: Id) => number {
  const columnAt = newColumns(ids.length);
  const columns = new Map(ids.map((id, place) => [id, columnAt(place)]));
  return id => columns.get(id)!;
}

export const OCCUPIED = newColumns(1)(0);
export const hasTrait: (trait: Trait) => number = newColumns(TRAIT_COUNT);
export const refusesTrait: (trait: Trait) => number = newColumns(TRAIT_COUNT);
export const holdsValue = newColumnsFor<string>(VALUES);
export const hasInterest = newColumnsFor<string>(INTERESTS);
export const speaks = newColumnsFor(ANY_LANGUAGE);
export const acceptsLanguage = newColumnsFor(ANY_LANGUAGE);
export const FEW_INTERESTS = 4;
/** Has this interest, and no more than a few in all. */
export const hasInterestAmongFew = newColumnsFor<string>(INTERESTS);
/** Gave this answer on a scored view, or none. */
export const doesNotOppose = newColumnsFor(SCORED_VIEWS.flatMap(view => allBut(view, [null])));
const seeksYearsAboveMin = newColumns(AGE.max - AGE.min + 1);

export function seeksAges({min, max}: Range): number[] {
  const columns = [];
  for (let age = Math.max(min, AGE.min); age <= Math.min(max, AGE.max); age++) {
    columns.push(seeksYearsAboveMin(age - AGE.min));
  }
  return columns;
}

export const WORDS_PER_TABLE = wordsUsed;
