import {scoreOf, type Tastes} from '#contract/members/score';
import {TASTE} from './layout.ts';
import {interestMask, MOST_INTERESTS, MOST_VALUES, valueMask, type InterestMask} from './masks.ts';
import {agreementOf, outlookOf, OUTLOOKS} from './outlooks.ts';
import type {Rows} from './rows.ts';

const {WORDS: TASTE_WORDS, INTEREST_COUNT_SHIFT, OUTLOOK, INTERESTS} = TASTE;

// A likeness is a pair's values and interests in 14 bits. From the top: how many values (3) and
// interests (4) the member has, then how many of each are shared (3, 4).
const COUNT_BITS = 7;
const LIKENESSES = 1 << (2 * COUNT_BITS);

/** Each group of four bits replaced by how many of them are set. */
function nibbleCounts(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  return ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
}

/** Adds up the groups of four bits. The total must be below 16, as every count here is. */
function sumOfNibbles(nibbles: number): number {
  return Math.imul(nibbles, 0x11111111) >>> 28;
}

/** A likeness without the shared interests, from a row's first word alone. */
function valueLikeness(summary: number, values: number): number {
  const sharedValues = sumOfNibbles(nibbleCounts(summary & values));
  return ((summary >> INTEREST_COUNT_SHIFT) << COUNT_BITS) | (sharedValues << 4);
}

function sharedInterestsAt(tastes: Int32Array, at: number, mask: InterestMask): number {
  const nibbles =
    nibbleCounts(tastes[at + INTERESTS]! & mask[0]) +
    nibbleCounts(tastes[at + INTERESTS + 1]! & mask[1]) +
    nibbleCounts(tastes[at + INTERESTS + 2]! & mask[2]) +
    nibbleCounts(tastes[at + INTERESTS + 3]! & mask[3]);
  return sumOfNibbles(nibbles | 0);
}

function scoreWith(
  ownValues: number,
  ownInterests: number,
  likeness: number,
  agreement: number,
): number {
  const sharedInterests = likeness & MOST_INTERESTS;
  const sharedValues = (likeness >> 4) & MOST_VALUES;
  return scoreOf({
    sharedValues,
    unionOfValues: ownValues + (likeness >> (COUNT_BITS + 4)) - sharedValues,
    sharedInterests,
    unionOfInterests: ownInterests + ((likeness >> COUNT_BITS) & MOST_INTERESTS) - sharedInterests,
    sameGoal: agreement >> 4 === 1,
    matchedViews: (agreement >> 2) & 3,
    viewsBothAnswered: agreement & 3,
  });
}

function table(length: number, entryAt: (place: number) => number): Uint8Array {
  const entries = new Uint8Array(length);
  for (let place = 0; place < length; place++) entries[place] = entryAt(place);
  return entries;
}

// Each table is made once, for all viewers with the same two counts or the same outlook.
const likenessTables: {points: Uint8Array; mostPoints: Uint8Array}[] = [];
const outlookTables: {agreements: Uint8Array; points: Uint8Array}[] = [];

function likenessTablesFor(values: number, interests: number) {
  const key = (values << 4) | interests;
  if (!likenessTables[key]) {
    const points = table(LIKENESSES, likeness => scoreWith(values, interests, likeness, 0));
    // Two people can share no more interests than the shorter of their lists.
    const mostPoints = table(LIKENESSES >> 4, start => {
      const theirs = (start >> (COUNT_BITS - 4)) & MOST_INTERESTS;
      return points[(start << 4) | Math.min(interests, theirs)]!;
    });
    likenessTables[key] = {points, mostPoints};
  }
  return likenessTables[key];
}

function outlookTablesFor(own: number) {
  if (!outlookTables[own]) {
    const agreements = table(OUTLOOKS, other => agreementOf(own, other));
    outlookTables[own] = {
      agreements,
      points: agreements.map(agreement => scoreWith(0, 0, 0, agreement)),
    };
  }
  return outlookTables[own];
}

const ABOVE_ANY_SCORE = 200;
const shortlist = new Int32Array(512);

/**
 * Lists the rows that would have the points needed if all their interests were shared, and returns
 * how many there are. Ranking spends its time in this loop, which is small and has no branch.
 */
function makeShortlist(
  tastes: Int32Array,
  start: number,
  end: number,
  values: number,
  mostPoints: Uint8Array,
  outlookPoints: Uint8Array,
  needed: number,
): number {
  let listed = 0;
  for (let row = start, at = start * TASTE_WORDS; row < end; row++, at += TASTE_WORDS) {
    const best =
      mostPoints[valueLikeness(tastes[at]!, values) >> 4]! + outlookPoints[tastes[at + OUTLOOK]!]!;
    shortlist[listed] = row;
    listed += (needed - 1 - best) >>> 31;
  }
  return listed;
}

/** Scores rows for one viewer. */
export class Scorer {
  readonly #valueCount: number;
  readonly #interestCount: number;
  readonly #values: number;
  readonly #interests: InterestMask;
  readonly #likenesses: (typeof likenessTables)[number];
  readonly #outlooks: (typeof outlookTables)[number];

  constructor(viewer: Tastes) {
    this.#valueCount = viewer.values.length;
    this.#interestCount = viewer.interests.length;
    this.#values = valueMask(viewer.values);
    this.#interests = interestMask(viewer.interests);
    this.#likenesses = likenessTablesFor(this.#valueCount, this.#interestCount);
    this.#outlooks = outlookTablesFor(outlookOf(viewer));
  }

  score({tastes}: Rows, row: number): number {
    const at = row * TASTE_WORDS;
    const likeness =
      valueLikeness(tastes[at]!, this.#values) | sharedInterestsAt(tastes, at, this.#interests);
    const agreement = this.#outlooks.agreements[tastes[at + OUTLOOK]!]!;
    return scoreWith(this.#valueCount, this.#interestCount, likeness, agreement);
  }

  /**
   * Calls `visit` for each row that may score from `range.floor`, which may rise meanwhile, to `most`.
   * The score's two halves are looked up, each already rounded, so their sum is at most one point off.
   */
  forEachContender(
    {tastes, length}: Rows,
    range: {floor: number},
    most: number,
    visit: (row: number) => void,
  ): void {
    const {points, mostPoints} = this.#likenesses;
    const outlookPoints = this.#outlooks.points;
    for (let start = 0; start < length; start += shortlist.length) {
      const end = Math.min(length, start + shortlist.length);
      const needed = Math.min(range.floor - 1, ABOVE_ANY_SCORE) | 0;
      const listed = makeShortlist(
        tastes,
        start,
        end,
        this.#values,
        mostPoints,
        outlookPoints,
        needed,
      );
      for (let place = 0; place < listed; place++) {
        const row = shortlist[place]!;
        const at = row * TASTE_WORDS;
        const likeness =
          valueLikeness(tastes[at]!, this.#values) | sharedInterestsAt(tastes, at, this.#interests);
        const estimate = points[likeness]! + outlookPoints[tastes[at + OUTLOOK]!]!;
        if (estimate + 1 >= range.floor && estimate - 1 <= most) visit(row);
      }
    }
  }
}
