import {INTERESTS, VALUES} from '#contract/catalogue/ids';
import {INTEREST_COUNT, VALUE_COUNT} from '#contract/profile/limits';
import {TASTE} from './layout.ts';

export const MOST_VALUES = 7;
export const MOST_INTERESTS = 15;

if (
  VALUES.length > TASTE.INTEREST_COUNT_SHIFT ||
  INTERESTS.length > 128 ||
  VALUE_COUNT.max > MOST_VALUES ||
  INTEREST_COUNT.max > MOST_INTERESTS
) {
  throw new Error('The values or interests have outgrown the masks of the ranking index');
}

export type InterestMask = [number, number, number, number];

const valueBits = new Map<string, number>(VALUES.map((id, bit) => [id, bit]));
const interestBits = new Map<string, number>(INTERESTS.map((id, bit) => [id, bit]));

export function valueMask(values: readonly string[]): number {
  return values.reduce((mask, id) => mask | (1 << valueBits.get(id)!), 0);
}

export function interestMask(interests: readonly string[]): InterestMask {
  const mask: InterestMask = [0, 0, 0, 0];
  for (const id of interests) {
    const bit = interestBits.get(id)!;
    mask[bit >> 5]! |= 1 << (bit & 31);
  }
  return mask;
}
