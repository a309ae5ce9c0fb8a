import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import {setDealBreakers} from '#contract/dealBreakers/endpoints';
import {CARDS_PER_PAGE, countSearch} from '#contract/discovery/endpoints';
import {likeMember, passMember, undoLike, undoPass} from '#contract/likes/endpoints';
import {updateProfile} from '#contract/profile/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {revealTo} from '../../src/features/chat/writeMessage.ts';
import {trimChangeLog} from '../../src/features/ranking/changeLog.ts';
import {later} from '../../src/services/clock.ts';
import {startWorld, type World} from '../support/world.ts';
import {
  dealBreakerChoices,
  profileEdit,
  profileFacts,
  searchRequest,
  switches,
} from './arbitraries.ts';
import {oracleList, servedList} from './lists.ts';

const MEMBERS = 80;
const someone = fc.nat(MEMBERS - 1);

type Change = (world: World, member: Actor, other: Actor) => Promise<unknown>;

function change<Data>(name: string, data: fc.Arbitrary<Data>, make: (data: Data) => Change) {
  return data.map(value => ({name, value, apply: make(value)}));
}

const profileOf = (world: World, {id}: Pick<Actor, 'id'>) =>
  world.db.updateTable('profiles').where('userId', '=', id);
const boost = (world: World, id: string) =>
  profileOf(world, {id})
    .set({boostedUntil: later(world.clock.now(), HOUR_MS)})
    .execute();
const lastHere = (world: World, members: Actor[], daysAgo: number) =>
  world.db
    .updateTable('users')
    .set({lastActiveAt: later(world.clock.now(), -daysAgo * DAY_MS)})
    .where(
      'id',
      'in',
      members.map(member => member.id),
    )
    .execute();
const nothing = fc.constant(null);

const anyChange = fc.oneof(
  change('approve', nothing, () => (world, member) => world.approve(member)),
  change(
    'edit',
    fc.tuple(profileEdit, fc.boolean()),
    ([body, approved]) =>
      async (world, member) => {
        await member.call(updateProfile, {body});
        if (approved) await world.approve(member);
      },
  ),
  change('switch', switches, body => (_, member) => member.call(updateProfile, {body})),
  change(
    'pause',
    fc.boolean(),
    paused => (_, member) => member.call(updateProfile, {body: {paused}}),
  ),
  change(
    'deal-breakers',
    dealBreakerChoices,
    body => (_, member) => member.call(setDealBreakers, {body}),
  ),
  change('block', nothing, () => async (world, member, other) => {
    if (member === other) return;
    const block = {ownerId: member.id, targetId: other.id, createdAt: world.clock.now()};
    await world.db
      .insertInto('blocks')
      .values(block)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }),
  change(
    'write in incognito',
    fc.constantFrom('wrote', 'friend'),
    via => async (world, member, other) => {
      await profileOf(world, member).set({incognito: true}).execute();
      await world.db
        .insertInto('acquaintances')
        .values({ownerId: member.id, targetId: other.id, via})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  ),
  change('boost', nothing, () => (world, member) => boost(world, member.id)),
  change(
    'verify',
    nothing,
    () => (world, member) =>
      profileOf(world, member).set({verifiedAt: world.clock.now()}).execute(),
  ),
  change(
    'review photos',
    fc.constantFrom('approved', 'rejected'),
    reviewStatus => (world, member) =>
      world.db.updateTable('photos').set({reviewStatus}).where('userId', '=', member.id).execute(),
  ),
  change(
    'go away',
    fc.integer({min: 28, max: 32}),
    days => (world, member) => lastHere(world, [member], days),
  ),
  change('trim the log', nothing, () => world => trimChangeLog.run(world.deps, {})),
);

const ANSWERS = {
  like: (member: Actor, userId: string) => member.call(likeMember, {params: {userId}, body: {}}),
  pass: (member: Actor, userId: string) => member.call(passMember, {params: {userId}}),
  async undo(member: Actor, userId: string) {
    await member.call(undoLike, {params: {userId}});
    await member.call(undoPass, {params: {userId}});
  },
  write: (member: Actor, userId: string, world: World) =>
    world.db.transaction().execute(tx => revealTo(tx, member.id, userId, 'wrote')),
};

const round = fc.record({
  viewer: someone,
  hoursLater: fc.nat(8),
  changes: fc.array(fc.record({member: someone, change: anyChange}), {minLength: 2, maxLength: 4}),
  search: searchRequest,
  answers: fc.array(fc.tuple(fc.constantFrom(...Object.values(ANSWERS)), fc.nat(4)), {
    maxLength: 4,
  }),
});

test('every page of every list equals plain SQL while members change and have birthdays', async () => {
  const world = await startWorld({now: '2027-12-28T20:00:00Z'});
  const members: Actor[] = [];
  const seeded = {numRuns: MEMBERS, unbiased: true};
  for (const facts of await fc.sample(profileFacts, seeded)) {
    const member = await world.member('Member', facts);
    if (members.push(member) % 8 !== 0) await world.approve(member);
    world.clock.advance({seconds: 0.4});
  }

  const seen = {rounds: 0, laterPages: 0, boosted: 0, found: 0, answers: 0};
  await fc.assert(
    fc.asyncProperty(round, async ({viewer, hoursLater, changes, search, answers}) => {
      const member = members[viewer]!;
      if (++seen.rounds === 30) {
        world.clock.set('2028-02-27T12:00:00Z');
        await lastHere(world, members.slice(8), 1);
      }
      world.clock.advance({hours: hoursLater});
      // Her answers are now in the server's memory, and must follow what she does next.
      const shown = await servedList(member, 'best');
      for (const [answer, place] of answers) {
        if (!shown[place]) continue;
        await answer(member, shown[place].userId, world);
        seen.answers++;
      }
      if (seen.rounds % 3 === 0)
        for (const card of shown.slice(5, 9)) await boost(world, card.userId);
      for (const step of changes) await step.change.apply(world, members[step.member]!, member);

      for (const list of ['best', 'newest', 'friends', search] as const) {
        const expected = await oracleList(world, member.id, list);
        expect(await servedList(member, list)).toEqual(expected);
        seen.laterPages += Number(expected.length > CARDS_PER_PAGE);
        seen.boosted += Number(expected.some(card => card.boosted));
        if (list !== search) continue;
        seen.found += Number(expected.length > 0);
        expect((await member.call(countSearch, {body: search})).count).toBe(expected.length);
      }
    }),
    // The rounds build on each other, so a failing one cannot be shrunk by running it again.
    {numRuns: 50, unbiased: true, endOnFailure: true},
  );
  expect(seen.laterPages).toBeGreaterThan(10);
  expect(seen.answers).toBeGreaterThan(30);
  expect(seen.boosted).toBeGreaterThan(0);
  expect(seen.found).toBeGreaterThan(20);
}, 120_000);
