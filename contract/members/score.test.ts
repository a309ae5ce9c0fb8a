import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {overlapOf, scoreOf, type Overlap, type Tastes} from './score.ts';

type Fraction = [numerator: bigint, denominator: bigint];

function term(weight: number, part: number, whole: number): Fraction {
  return whole === 0 ? [0n, 1n] : [BigInt(weight * part), BigInt(whole)];
}

function exactScore(overlap: Overlap): number {
  const [numerator, denominator] = [
    term(40, overlap.sharedValues, overlap.unionOfValues),
    term(30, overlap.sharedInterests, overlap.unionOfInterests),
    term(15, Number(overlap.sameGoal), 1),
    term(15, overlap.matchedViews, overlap.viewsBothAnswered),
  ].reduce(([a, b], [c, d]) => [a * d + c * b, b * d]);
  const roundsUp = 2n * (numerator % denominator) >= denominator;
  return Number(numerator / denominator) + Number(roundsUp);
}

/** Every part and whole within these limits. */
function ratios(least: number, most: number, mostShared: number): [number, number][] {
  return Array.from({length: most - least + 1}, (_, step) => least + step).flatMap(whole =>
    Array.from({length: Math.min(whole, mostShared) + 1}, (_, part): [number, number] => [
      part,
      whole,
    ]),
  );
}

test('every possible overlap scores its exact fraction, rounded half up', () => {
  const wrong: Overlap[] = [];
  for (const [sharedValues, unionOfValues] of ratios(3, 10, 5))
    for (const [sharedInterests, unionOfInterests] of ratios(1, 30, 15))
      for (const [matchedViews, viewsBothAnswered] of ratios(0, 3, 3))
        for (const sameGoal of [false, true]) {
          const overlap = {
            sharedValues,
            unionOfValues,
            sharedInterests,
            unionOfInterests,
            sameGoal,
            matchedViews,
            viewsBothAnswered,
          };
          if (scoreOf(overlap) !== exactScore(overlap)) wrong.push(overlap);
        }
  expect(wrong.slice(0, 3)).toEqual([]);
});

test('only views that both answered count, and the overlap is the same from either side', async () => {
  const ola: Tastes = {
    values: ['love', 'faith', 'family'],
    interests: ['jazz'],
    goal: 'marriage',
    religion: 'catholic',
    childrenWanted: null,
    smoking: null,
  };
  expect(scoreOf(overlapOf(ola, {...ola, smoking: 'never'}))).toBe(100);
  expect(scoreOf(overlapOf(ola, {...ola, religion: null}))).toBe(85);

  const ids = fc.subarray(['a', 'b', 'c', 'd', 'e'], {minLength: 1});
  const view = fc.constantFrom('yes', 'no', null);
  const tastes = fc.record({
    values: ids,
    interests: ids,
    goal: fc.constantFrom('a', 'b'),
    religion: view,
    childrenWanted: view,
    smoking: view,
  });
  await fc.assert(
    fc.asyncProperty(
      tastes,
      tastes,
      (a, b) => void expect(overlapOf(a, b)).toEqual(overlapOf(b, a)),
    ),
  );
});
