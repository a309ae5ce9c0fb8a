import {SCORE_WEIGHTS} from '#contract/members/score';
import type {Batch} from './batch.ts';
import {OCCUPIED} from './columns.ts';
import type {Likings} from './scorer.ts';
import type {Sheet} from './sheet.ts';

/** A member who is not in the column loses at least these points. */
interface Loss {
  column: number;
  points: number;
}

/** Lacking one of the viewer's five values, for one, costs at least a fifth of that part. */
function lossesOf({values, interests, goal, unopposedViews}: Likings): Loss[] {
  const shares = (weight: number, columns: Int32Array) =>
    [...columns].map(column => ({column, points: weight / columns.length}));
  return [
    {column: goal, points: SCORE_WEIGHTS.goal},
    ...shares(SCORE_WEIGHTS.values, values),
    ...shares(SCORE_WEIGHTS.interests, interests),
    ...shares(SCORE_WEIGHTS.views, unopposedViews),
  ];
}

/** Losses are rounded down to whole strikes, of whichever of these sizes loses the least by it. */
const STRIKE_POINTS = [5, 30 / 7, 4, 3.75, 10 / 3, 3, 2.5, 2];
const STRIKES_MAX = 31;
const ROUNDING_ERROR = 1e-9;

function strikesIn(points: number, size: number): number {
  return Math.floor(points / size + ROUNDING_ERROR);
}

function bestStrikeSize(losses: Loss[]): number {
  const counted = STRIKE_POINTS.map(
    size => size * losses.reduce((sum, {points}) => sum + strikesIn(points, size), 0),
  );
  return STRIKE_POINTS[counted.indexOf(Math.max(...counted))]!;
}

/** Rules out, 32 at a time, members who lack too much of what the viewer has to reach a score. */
export class Shortlist {
  readonly #strikeSize: number;
  readonly #topScore: number;
  /** The columns whose lack is four strikes, two and one. A column may be listed several times. */
  readonly #quadruple: Int32Array;
  readonly #double: Int32Array;
  readonly #single: Int32Array;

  constructor(likings: Likings) {
    const losses = lossesOf(likings);
    const size = bestStrikeSize(losses);
    const listed = (times: (strikes: number) => number) =>
      new Int32Array(
        losses.flatMap(({column, points}) =>
          new Array<number>(times(strikesIn(points, size))).fill(column),
        ),
      );
    this.#strikeSize = size;
    this.#topScore = losses.reduce((sum, {points}) => sum + points, 0);
    this.#quadruple = listed(strikes => strikes >> 2);
    this.#double = listed(strikes => (strikes >> 1) & 1);
    // These are added two at a time, and a column that nobody lacks evens them out.
    const single = listed(strikes => strikes & 1);
    this.#single = single.length % 2 === 0 ? single : Int32Array.of(...single, OCCUPIED);
  }

  /** Leaves in the batch those whose strikes still let them round up to the score. */
  narrow(batch: Batch, {bits}: Sheet, score: number): void {
    const allowed = strikesIn(this.#topScore + 0.5 - score, this.#strikeSize);
    if (allowed < 0) batch.length = 0;
    else if (allowed <= STRIKES_MAX) this.#dropStruckOut(batch, bits, allowed | 0);
  }

  #dropStruckOut({words, masks, length}: Batch, bits: Int32Array, allowed: number): void {
    const [quadruple, double, single] = [this.#quadruple, this.#double, this.#single];
    for (let place = 0; place < length; place++) {
      masks[place]! &= withinAllowance(bits, words[place]!, quadruple, double, single, allowed);
    }
  }
}

/**
 * Five words are the binary digits of 32 counters, which start so high that one strike too many
 * overflows them. Ranking spends its time here.
 */
function withinAllowance(
  bits: Int32Array,
  word: number,
  quadruple: Int32Array,
  double: Int32Array,
  single: Int32Array,
  allowed: number,
): number {
  let ones = (allowed & 1) - 1;
  let twos = ((allowed >> 1) & 1) - 1;
  let fours = ((allowed >> 2) & 1) - 1;
  let eights = ((allowed >> 3) & 1) - 1;
  let sixteens = ((allowed >> 4) & 1) - 1;
  let left = -1;
  for (let at = 0; at < quadruple.length; at++) {
    let carry = ~bits[quadruple[at]! + word]!;
    carry &= ~(fours ^= carry);
    carry &= ~(eights ^= carry);
    left &= ~carry | (sixteens ^= carry);
  }
  for (let at = 0; at < double.length; at++) {
    let carry = ~bits[double[at]! + word]!;
    carry &= ~(twos ^= carry);
    carry &= ~(fours ^= carry);
    carry &= ~(eights ^= carry);
    left &= ~carry | (sixteens ^= carry);
  }
  for (let at = 0; at < single.length; at += 2) {
    const first = ~bits[single[at]! + word]!;
    const second = ~bits[single[at + 1]! + word]!;
    let carry = (first & second) | (ones & (first ^ second));
    ones ^= first ^ second;
    carry &= ~(twos ^= carry);
    carry &= ~(fours ^= carry);
    carry &= ~(eights ^= carry);
    left &= ~carry | (sixteens ^= carry);
  }
  return left;
}
