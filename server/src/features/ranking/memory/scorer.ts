import {scoreOf, type Tastes} from '#contract/members/score';
import {
  interestMask,
  MOST_INTERESTS,
  MOST_VALUES,
  nibbleCounts,
  sumOfNibbles,
  valueMask,
  type InterestMask,
} from './masks.ts';
import {agreementOf, outlookOf, OUTLOOKS} from './outlooks.ts';
import {INTEREST_COUNT_SHIFT, INTERESTS, OUTLOOK, TASTE_WORDS, type Rows} from './rows.ts';

// A likeness is a pair's values and interests in 14 bits. From the top: how many values (3) and
// interests (4) the member has, then how many of each are shared (3, 4).
const COUNT_BITS = 7;
const LIKENESSES = 1 << (2 * COUNT_BITS);

/** Takes the viewer's masks word by word, so that they stay in registers through a scan. */
function likenessAt(
  tastes: Int32Array,
  at: number,
  values: number,
  a: number,
  b: number,
  c: number,
  d: number,
): number {
  const summary = tastes[at]!;
  const interestNibbles =
    nibbleCounts(tastes[at + INTERESTS]! & a) +
    nibbleCounts(tastes[at + INTERESTS + 1]! & b) +
    nibbleCounts(tastes[at + INTERESTS + 2]! & c) +
    nibbleCounts(tastes[at + INTERESTS + 3]! & d);
  return (
    ((summary >> INTEREST_COUNT_SHIFT) << COUNT_BITS) |
    (sumOfNibbles(nibbleCounts(summary & values)) << 4) |
    sumOfNibbles(interestNibbles | 0)
  );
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
const likenessTables: Uint8Array[] = [];
const outlookTables: {agreements: Uint8Array; points: Uint8Array}[] = [];

function likenessPoints(values: number, interests: number): Uint8Array {
  return (likenessTables[(values << 4) | interests] ??= table(LIKENESSES, likeness =>
    scoreWith(values, interests, likeness, 0),
  ));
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

/** Scores rows for one viewer. */
export class Scorer {
  readonly #valueCount: number;
  readonly #interestCount: number;
  readonly #values: number;
  readonly #interests: InterestMask;
  readonly #likenessPoints: Uint8Array;
  readonly #outlooks: {agreements: Uint8Array; points: Uint8Array};

  constructor(viewer: Tastes) {
    this.#valueCount = viewer.values.length;
    this.#interestCount = viewer.interests.length;
    this.#values = valueMask(viewer.values);
    this.#interests = interestMask(viewer.interests);
    this.#likenessPoints = likenessPoints(this.#valueCount, this.#interestCount);
    this.#outlooks = outlookTablesFor(outlookOf(viewer));
  }

  score({tastes}: Rows, row: number): number {
    const mask = this.#interests;
    const at = row * TASTE_WORDS;
    const likeness = likenessAt(tastes, at, this.#values, mask[0], mask[1], mask[2], mask[3]);
    const agreement = this.#outlooks.agreements[tastes[at + OUTLOOK]!]!;
    return scoreWith(this.#valueCount, this.#interestCount, likeness, agreement);
  }

  /**
   * The first row from `start` that may score from `least` to `most`, or else `rows.length`. Ranking
   * spends its time in this loop. The score's two halves are looked up, each already rounded, so
   * their sum is at most one point off.
   */
  nextContender({tastes, length}: Rows, start: number, least: number, most: number): number {
    const likenessPoints = this.#likenessPoints;
    const outlookPoints = this.#outlooks.points;
    const values = this.#values;
    const mask = this.#interests;
    const a = mask[0];
    const b = mask[1];
    const c = mask[2];
    const d = mask[3];
    for (let row = start, at = start * TASTE_WORDS; row < length; row++, at += TASTE_WORDS) {
      const likeness = likenessAt(tastes, at, values, a, b, c, d);
      const estimate = likenessPoints[likeness]! + outlookPoints[tastes[at + OUTLOOK]!]!;
      if (estimate + 1 >= least && estimate - 1 <= most) return row;
    }
    return length;
  }
}
