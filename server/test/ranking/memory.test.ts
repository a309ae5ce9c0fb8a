import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {heightRangeOf} from '#contract/catalogue/heights';
import {INTERESTS, VALUES} from '#contract/catalogue/ids';
import {overlapOf, scoreOf} from '#contract/members/score';
import {
  count,
  countRuledOut,
  discoverCriteria,
  friendCriteria,
  MemberIndex,
  rank,
  todayAt,
  type Listing,
} from '../../src/features/ranking/index.ts';
import {ageAt, birthSpan} from '../../src/features/ranking/memory/ages.ts';
import {Batch} from '../../src/features/ranking/memory/batch.ts';
import {kmBetween, townNumber} from '../../src/features/ranking/memory/places.ts';
import {scoreColumnsOf, scoreAt} from '../../src/features/ranking/memory/scorer.ts';
import {ColumnTable} from '../../src/features/ranking/memory/columnTable.ts';
import {shortlist} from '../../src/features/ranking/memory/shortlist.ts';
import {penaltiesFor} from '../../src/features/ranking/memory/penalties.ts';
import {dealBreakerChoices, profileFacts} from './arbitraries.ts';

const today = todayAt(new Date('2027-06-01'));
const plain = {
  maxDistanceKm: null,
  ownCountryOnly: false,
  activeOn: '2100-01-01',
  hideLastActive: false,
  dealBreakers: {},
  hideAge: false,
  hasPhotos: true,
  verified: false,
  hiddenFromSearch: false,
  openToFriendship: true,
  incognito: false,
  joinedAt: 0,
  number: 0,
  boostedUntil: null,
};

/** Towns stand on a grid of 50 columns, so many degrees apart. */
function townAt(number: number, spacing: number) {
  const [lat, lng] = [30 + Math.floor(number / 50) * spacing, (number % 50) * spacing];
  return {cityId: `${lat} ${lng}`, lat, lng};
}

async function someMembers(numRuns: number, towns = 1, spacing = 1): Promise<Listing[]> {
  const sampled = await fc.sample(profileFacts, {numRuns, unbiased: true});
  return sampled.map((facts, place) => ({
    ...facts,
    ...plain,
    heightRange: heightRangeOf(facts.heightCm),
    userId: crypto.randomUUID(),
    ...townAt(place % towns, spacing),
  }));
}

function indexOf(members: Listing[]) {
  const index = new MemberIndex();
  for (const member of members) index.add(member);
  return index;
}

const asViewer = (member: Listing) => ({...member, blocked: '', acquaintances: ''});

test('packed scores equal the contract’s, and a shortlist never drops one that is high enough', async () => {
  const members = await someMembers(700);
  const table = new ColumnTable();
  members.forEach((member, row) => table.put(row, member));
  const batch = new Batch();
  let dropped = 0;

  for (const viewer of members.slice(0, 60)) {
    const scoreColumns = scoreColumnsOf(viewer);
    const scores = members.map(member => scoreOf(overlapOf(viewer, member)));
    expect(members.map((_, row) => scoreAt(table, row, scoreColumns))).toEqual(scores);

    for (const needed of new Set(scores)) {
      const kept = new Set<number>();
      batch.loadRows(members.keys());
      shortlist(batch, table, penaltiesFor(scoreColumns), needed);
      batch.forEachRow(row => kept.add(row));
      expect(scores.filter((score, row) => score >= needed && !kept.has(row))).toEqual([]);
      dropped += members.length - kept.size;
    }
  }
  expect(dropped).toBeGreaterThan(100_000);
});

test.each([
  [5, 16],
  [VALUES.length, INTERESTS.length],
])('%i values and %i interests would rank right if the limits grew', async (values, interests) => {
  const members = (await someMembers(200)).map((member, place) =>
    place % 2 === 0
      ? {...member, values: VALUES.slice(0, values), interests: INTERESTS.slice(0, interests)}
      : member,
  );
  const index = indexOf(members);

  for (const viewer of members.slice(0, 10).map(asViewer)) {
    const scores = members
      .filter(member => member.userId !== viewer.userId)
      .map(member => scoreOf(overlapOf(viewer, member)))
      .sort((a, b) => b - a);
    const page = rank(index, viewer, friendCriteria(viewer, today), {
      order: 'best',
      boostsAt: null,
      after: null,
      limit: 120,
    });
    expect(page.map(position => position.rank)).toEqual(scores.slice(0, 120));
  }
});

test('over several segments, and after members are replaced, a page holds the best scores', async () => {
  const members = await someMembers(6000, 2500);
  const index = indexOf(members.slice(0, 4500));
  for (const {userId} of members.splice(0, 1500)) index.remove(userId);
  for (const member of members.slice(3000)) index.add(member);
  expect(index.segments.length).toBeGreaterThan(3);

  for (const viewer of members.slice(0, 40).map(asViewer)) {
    const criteria = friendCriteria(viewer, today);
    const best = members
      .filter(member => member.userId !== viewer.userId)
      .map(member => scoreOf(overlapOf(viewer, member)))
      .sort((a, b) => b - a);
    const page = rank(index, viewer, criteria, {
      order: 'best',
      boostsAt: 1,
      after: null,
      limit: 21,
    });
    expect(page.map(position => position.rank)).toEqual(best.slice(0, 21));
    expect(count(index, viewer, criteria)).toBe(best.length);
  }
});

test('the incognito come on top of a page’s limit, and only those who fall within it', async () => {
  const members = await someMembers(400, 3);
  const inPublic = indexOf(members);

  await fc.assert(
    fc.property(
      fc.constantFrom(...members.map(asViewer)),
      fc.array(fc.boolean(), {minLength: members.length, maxLength: members.length}),
      fc.integer({min: 1, max: 300}),
      (viewer, masks, limit) => {
        const ranked = (index: MemberIndex, most: number) =>
          rank(index, viewer, friendCriteria(viewer, today), {
            order: 'best',
            boostsAt: null,
            after: null,
            limit: most,
          });
        const masked = members.map((member, place) => ({...member, incognito: masks[place]!}));
        const incognito = new Map(masked.map(member => [member.userId, member.incognito]));
        const everyone = ranked(inPublic, members.length).map(leader => ({
          ...leader,
          incognito: incognito.get(leader.userId),
        }));
        const last = everyone.filter(leader => !leader.incognito)[limit - 1];

        expect(ranked(indexOf(masked), limit)).toEqual(
          last ? everyone.slice(0, everyone.indexOf(last) + 1) : everyone,
        );
      },
    ),
    {numRuns: 40},
  );
});

test('skipping cells and cohorts loses nobody at the edge of an area or of an age', async () => {
  const members = (await someMembers(3000, 750, 0.07)).map((member, place) => ({
    ...member,
    hideAge: place % 7 === 0,
    openToFriendship: place % 4 === 0,
  }));
  const index = indexOf(members);
  // The places that these leave are taken by others.
  for (const {userId} of members.slice(0, 1000)) index.remove(userId);
  for (const member of members.slice(0, 1000).reverse()) index.add(member);
  const ranking = {order: 'best', boostsAt: null, after: null, limit: members.length} as const;
  const idsOf = (list: {userId: string}[]) => list.map(member => member.userId).sort();
  let found = 0;

  await fc.assert(
    fc.property(
      fc.constantFrom(...members.map(asViewer)),
      fc.record({km: fc.nat(150), min: fc.integer({min: 18, max: 40}), years: fc.nat(20)}),
      fc.nat(2000),
      fc.boolean(),
      (viewer, {km, min, years}, daysLater, friendsOnly) => {
        const day = todayAt(new Date(Date.UTC(2027, 0, daysLater)));
        const friends = friendCriteria({...viewer, maxDistanceKm: km}, day);
        const ages = {min, max: min + years};
        const criteria = {...friends, ages, refused: friendsOnly ? friends.refused : []};
        const expected = members.filter(
          member =>
            member.userId !== viewer.userId &&
            (member.openToFriendship || !friendsOnly) &&
            kmBetween(townNumber(viewer), townNumber(member)) <= km &&
            ageAt(birthSpan(member).earliest, day) >= ages.min &&
            ageAt(birthSpan(member).latest, day) <= ages.max,
        );

        expect(idsOf(rank(index, viewer, criteria, ranking))).toEqual(idsOf(expected));
        expect(count(index, viewer, criteria)).toBe(expected.length);
        found += expected.length;
      },
    ),
    {unbiased: true},
  );
  expect(found).toBeGreaterThan(3000);
});

test('the members counted as refused are those that saving the deal-breakers would hide', async () => {
  const members = (await someMembers(600, 3)).map((member, place) => ({
    ...member,
    incognito: place % 5 === 0,
  }));
  const index = indexOf(members);
  const ids = fc
    .subarray(members.slice(0, 200).map(member => member.userId))
    .map(chosen => Buffer.from(chosen.join('').replaceAll('-', ''), 'hex').toString('base64'));

  await fc.assert(
    fc.property(
      fc.constantFrom(...members),
      ids,
      ids,
      dealBreakerChoices,
      (member, blocked, acquaintances, dealBreakers) => {
        const viewer = {...member, blocked, acquaintances};
        const strict = {...viewer, dealBreakers};
        const criteria = discoverCriteria(viewer, today);
        const {total, ruledOut} = countRuledOut(
          index,
          viewer,
          criteria,
          discoverCriteria(strict, today),
        );
        expect(total - ruledOut).toBe(count(index, viewer, discoverCriteria(strict, today)));
      },
    ),
  );
});

test('answered members stay out while they move, and whoever takes their slots is shown', async () => {
  const [owner, ...members] = (await someMembers(200, 3)).map((one, number) => ({...one, number}));
  const index = indexOf(members.slice(0, 150));
  const left = members.filter((_, place) => place % 2 === 0);
  const answered = [left.map(member => member.number)];
  const viewer = {...asViewer(owner), answered};
  const window = {order: 'best', boostsAt: null, after: null, limit: 200} as const;
  const shown = () => rank(index, viewer, friendCriteria(viewer, today), window);
  expect(shown()).toHaveLength(75);

  for (const {userId} of members.slice(0, 15)) index.remove(userId);
  for (const member of [...members.slice(150), ...members.slice(0, 15)]) index.add(member);
  const open = members.filter(member => !left.includes(member));
  expect(new Set(shown().map(one => one.userId))).toEqual(new Set(open.map(one => one.userId)));
});
