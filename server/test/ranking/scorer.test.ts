import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {overlapOf, scoreOf} from '#contract/members/score';
import {profileFacts} from './arbitraries.ts';
import {Rows, type Listing} from '../../src/features/ranking/memory/rows.ts';
import {Scorer} from '../../src/features/ranking/memory/scorer.ts';

const irrelevant = {
  userId: crypto.randomUUID(),
  lat: 50,
  lng: 20,
  cityId: 'anywhere',
  maxDistanceKm: null,
  dealBreakers: {},
  hideAge: false,
  hasPhotos: true,
  verified: false,
  hiddenFromSearch: false,
  openToFriendship: false,
  incognito: false,
  joinedAt: 0,
  boostedUntil: null,
};

test('packed scores equal the contract’s, and pruning never passes over a score in range', async () => {
  const sampled = await fc.sample(profileFacts, {numRuns: 700, unbiased: true});
  const members: Listing[] = sampled.map(facts => ({...facts, ...irrelevant}));
  const rows = new Rows();
  for (const member of members) rows.add(member);

  for (const viewer of members.slice(0, 30)) {
    const scorer = new Scorer(viewer);
    const scores = members.map(member => scoreOf(overlapOf(viewer, member)));
    expect(members.map((_, row) => scorer.score(rows, row))).toEqual(scores);

    for (const wanted of new Set(scores)) {
      const visited = new Set<number>();
      scorer.forEachContender(rows, {floor: wanted}, wanted, row => visited.add(row));
      const wrong = scores.filter((score, row) =>
        visited.has(row) ? Math.abs(score - wanted) > 2 : score === wanted,
      );
      expect(wrong).toEqual([]);
    }
  }
});
