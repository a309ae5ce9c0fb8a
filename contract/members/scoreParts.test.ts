import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {GOALS, INTERESTS, SMOKING, VALUES} from '../catalogue/ids.ts';
import {overlapOf, SCORE_WEIGHTS, scoreOf, scorePartsOf} from './score.ts';

const answer = fc.constantFrom(null, ...SMOKING);
const tastes = fc.record({
  values: fc.subarray(VALUES.slice(0, 8), {minLength: 3, maxLength: 5}),
  interests: fc.subarray(INTERESTS.slice(0, 20), {minLength: 1, maxLength: 15}),
  goal: fc.constantFrom(...GOALS),
  religion: answer,
  childrenWanted: answer,
  smoking: answer,
});

test('the four parts add up to the score, each within a point of its exact share', () => {
  fc.assert(
    fc.property(tastes, tastes, (a, b) => {
      const overlap = overlapOf(a, b);
      const {values, interests, goal, views} = scorePartsOf(overlap);
      const off = (points: number, weight: number, shared: number, of: number) =>
        Math.abs(points - (weight * shared) / (of || 1));

      expect(values + interests + goal + views).toBe(scoreOf(overlap));
      expect(goal).toBe(a.goal === b.goal ? SCORE_WEIGHTS.goal : 0);
      expect(off(values, 40, overlap.sharedValues, overlap.unionOfValues)).toBeLessThan(1);
      expect(off(interests, 30, overlap.sharedInterests, overlap.unionOfInterests)).toBeLessThan(1);
      expect(off(views, 15, overlap.matchedViews, overlap.viewsBothAnswered)).toBeLessThan(1);
    }),
    {numRuns: 1000},
  );
});
