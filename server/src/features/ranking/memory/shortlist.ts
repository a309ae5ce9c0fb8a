import type {Batch} from './batch.ts';
import type {ColumnTable} from './columnTable.ts';
import {unitsIn, type Penalties} from './penalties.ts';

const UNITS_MAX = 31;

/** Leaves in the batch those whose penalties still let them round up to the score. */
export function shortlist(
  batch: Batch,
  {bits}: ColumnTable,
  penalties: Penalties,
  score: number,
): void {
  const allowed = unitsIn(penalties.topScore + 0.5 - score, penalties.points);
  if (allowed < 0) batch.length = 0;
  else if (allowed <= UNITS_MAX) dropOverAllowance(batch, bits, penalties, allowed | 0);
}

/**
 * Five words are the binary digits of 32 counters, which start so high that one unit too many
 * overflows them. Ranking spends its time here, so the three loops are written out to keep the
 * digits in registers, and `| 0` spares V8 its checks for overflow.
 */
function dropOverAllowance(
  {words, masks, length}: Batch,
  bits: Int32Array,
  {quadruple, double, single}: Penalties,
  allowed: number,
): void {
  for (let place = 0; place < length; place++) {
    const word = words[place]!;
    let ones = (allowed & 1) - 1;
    let twos = ((allowed >> 1) & 1) - 1;
    let fours = ((allowed >> 2) & 1) - 1;
    let eights = ((allowed >> 3) & 1) - 1;
    let sixteens = ((allowed >> 4) & 1) - 1;
    let over = 0;
    for (let at = 0; at < quadruple.length; at += 4) {
      const a = ~bits[(quadruple[at]! + word) | 0]!;
      const b = ~bits[(quadruple[(at + 1) | 0]! + word) | 0]!;
      const c = ~bits[(quadruple[(at + 2) | 0]! + word) | 0]!;
      const d = ~bits[(quadruple[(at + 3) | 0]! + word) | 0]!;
      const first = carryOf(fours, a, b);
      const second = carryOf(fours ^ a ^ b, c, d);
      fours ^= a ^ b ^ c ^ d;
      let carry = carryOf(eights, first, second);
      eights ^= first ^ second;
      carry &= ~(sixteens ^= carry);
      over |= carry;
    }
    for (let at = 0; at < double.length; at += 4) {
      const a = ~bits[(double[at]! + word) | 0]!;
      const b = ~bits[(double[(at + 1) | 0]! + word) | 0]!;
      const c = ~bits[(double[(at + 2) | 0]! + word) | 0]!;
      const d = ~bits[(double[(at + 3) | 0]! + word) | 0]!;
      const first = carryOf(twos, a, b);
      const second = carryOf(twos ^ a ^ b, c, d);
      twos ^= a ^ b ^ c ^ d;
      let carry = carryOf(fours, first, second);
      fours ^= first ^ second;
      carry &= ~(eights ^= carry);
      carry &= ~(sixteens ^= carry);
      over |= carry;
    }
    for (let at = 0; at < single.length; at += 4) {
      const a = ~bits[(single[at]! + word) | 0]!;
      const b = ~bits[(single[(at + 1) | 0]! + word) | 0]!;
      const c = ~bits[(single[(at + 2) | 0]! + word) | 0]!;
      const d = ~bits[(single[(at + 3) | 0]! + word) | 0]!;
      const first = carryOf(ones, a, b);
      const second = carryOf(ones ^ a ^ b, c, d);
      ones ^= a ^ b ^ c ^ d;
      let carry = carryOf(twos, first, second);
      twos ^= first ^ second;
      carry &= ~(fours ^= carry);
      carry &= ~(eights ^= carry);
      carry &= ~(sixteens ^= carry);
      over |= carry;
    }
    masks[place]! &= ~over;
  }
}

function carryOf(a: number, b: number, c: number): number {
  return (a & b) | ((a ^ b) & c);
}
