import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {blockMember} from '#contract/blocks/endpoints';
import {sendMessage} from '#contract/chat/endpoints';
import {countAnswered, discover, listAnswered} from '#contract/discovery/endpoints';
import {likeMember, passMember, undoPass} from '#contract/likes/endpoints';
import {updateProfile} from '#contract/profile/endpoints';
import {allPages, namesIn, TOWNS} from '../ranking/lists.ts';
import {startWorld} from '../support/world.ts';

const WOMAN = {gender: 'woman', seekingGender: ['man']};
const MAN = {gender: 'man', seekingGender: ['woman']};

const at = ({id}) => ({params: {userId: id}});
const like = (one, other) => one.call(likeMember, {...at(other), body: {}});
const pass = (one, other) => one.call(passMember, at(other));
const write = (one, {id}) =>
  one.call(sendMessage, {body: {recipientId: id, clientId: crypto.randomUUID(), text: 'Hello'}});
const namesOf = cards => cards.map(card => card.displayName);

async function olaAnd(...names) {
  const world = await startWorld();
  const ola = await world.approvedMember('Ola', WOMAN);
  const men = [];
  for (const name of names) men.push(await world.approvedMember(name, MAN));
  return {world, ola, men};
}

test('whoever she answers moves from Discover to a counted list, and stays in Search, marked', async () => {
  const {world, ola, men} = await olaAnd('Jan', 'Marek', 'Piotr', 'Tomek');
  const [jan, marek, piotr] = men;
  expect(await namesIn(ola)).toHaveLength(4);

  await write(ola, piotr);
  await like(ola, jan);
  world.clock.advance({minutes: 1});
  await pass(ola, marek);

  expect(await namesIn(ola)).toEqual(['Tomek']);
  expect(await namesIn(marek)).toEqual(['Ola']);
  const {items} = await ola.call(listAnswered, {query: {}});
  expect(items).toMatchObject([
    {displayName: 'Marek', choice: 'passed', wroteTo: false},
    {displayName: 'Jan', choice: 'liked'},
    {displayName: 'Piotr', choice: null, wroteTo: true},
  ]);
  expect(await allPages(ola, {})).toMatchObject(
    expect.arrayContaining(items.map(card => expect.objectContaining(card))),
  );
  expect(await ola.call(countAnswered)).toEqual({count: 3});

  await ola.call(undoPass, at(marek));
  await jan.call(blockMember, at(ola));
  expect(await namesIn(ola)).toEqual(['Marek', 'Tomek']);
  expect(await ola.call(countAnswered)).toEqual({count: 1});
});

test('answering cards between pages repeats and skips nobody, here or in the answered list', async () => {
  const {ola, men} = await olaAnd(...Array(24).fill('Jan'));
  const before = await allPages(ola, 'best');
  const first = await ola.call(discover, {query: {}});
  for (const {userId} of first.items.slice(2)) await pass(ola, {id: userId});
  const second = await ola.call(discover, {query: {cursor: first.nextCursor}});
  expect([...first.items, ...second.items]).toEqual(before);

  for (const {userId} of [...first.items, ...second.items].slice(0, 6))
    await write(ola, {id: userId});
  for (const {userId} of second.items) await write(ola, {id: userId});
  const top = await ola.call(listAnswered, {query: {}});
  const rest = await ola.call(listAnswered, {query: {cursor: top.nextCursor}});
  const ids = [...top.items, ...rest.items].map(card => card.userId);
  expect(ids.sort()).toEqual(men.map(man => man.id).sort());
});

test('a country keeps out a nearer town abroad, and the end says what widening brings', async () => {
  const {world, ola} = await olaAnd();
  await ola.call(updateProfile, {body: {childrenWanted: 'yes'}});
  await world.approvedMember('Jan', {...MAN, cityId: TOWNS.gdansk, childrenWanted: 'no'});
  await world.approvedMember('Petr', {...MAN, cityId: TOWNS.ostrava, childrenWanted: 'maybe'});
  const passed = await world.approvedMember('Pavel', {...MAN, cityId: TOWNS.ostrava});
  await pass(ola, passed);
  expect(await namesIn(ola)).toEqual(['Jan', 'Petr']);

  expect(await ola.call(updateProfile, {body: {ownCountryOnly: true}})).toMatchObject({
    ownCountryOnly: true,
  });
  expect(await ola.call(discover, {query: {}})).toMatchObject({
    items: [{displayName: 'Jan', distanceKm: 485, childrenClash: 'no'}],
    empty: null,
    end: {reason: 'distance', count: 1},
  });
  const ewa = await world.member('Ewa', {...WOMAN, ownCountryOnly: true});
  expect(await namesIn(ewa)).toEqual(['Jan']);
});

test('newcomers are marked for the whole of one visit', async () => {
  const {world, ola} = await olaAnd('Jan');
  const newcomers = async () => namesOf((await allPages(ola, 'best')).filter(one => one.newcomer));
  expect(await newcomers()).toEqual([]);
  world.clock.advance({days: 1});
  await world.approvedMember('Marek', MAN);
  world.clock.advance({days: 1});
  expect(await newcomers()).toEqual(['Marek']);
  world.clock.advance({hours: 1});
  expect(await newcomers()).toEqual(['Marek']);
  world.clock.advance({days: 1});
  expect(await newcomers()).toEqual([]);
});

test('rest begins at a midnight and ends with a visit; the activity filter keeps a hidden day hidden', async () => {
  const {world, ola, men} = await olaAnd('Jan', 'Marek');
  const [jan, marek] = men;
  await marek.call(updateProfile, {body: {hideLastActive: true}});
  world.clock.set('2027-03-31T21:59:00Z');
  await marek.call(getMe);
  expect(await namesIn(ola)).toEqual(['Jan', 'Marek']);
  expect(await namesIn(ola, {activeWithinDays: 30})).toEqual(['Jan']);
  expect(await namesIn(ola, {activeWithinDays: 29})).toEqual([]);

  world.clock.advance({minutes: 1});
  expect(await namesIn(ola)).toEqual(['Marek']);
  expect(namesOf((await allPages(ola, {})).filter(card => card.resting))).toEqual(['Jan']);

  await jan.call(getMe);
  expect(await namesIn(ola)).toEqual(['Jan', 'Marek']);
});

test('a member who hides their last active day is not marked as resting', async () => {
  const {world, ola, men} = await olaAnd('Jan');
  await men[0].call(updateProfile, {body: {hideLastActive: true}});
  world.clock.advance({days: 32});
  expect(await allPages(ola, {})).toMatchObject([{displayName: 'Jan', resting: false}]);
});

test('her other devices hear of each answer, and nobody else does', async () => {
  const {world, ola, men} = await olaAnd('Jan');
  const [jan] = men;
  const [hers, his] = [await world.eventsOf(ola), await world.eventsOf(jan)];
  await pass(ola, jan);
  await ola.call(undoPass, at(jan));
  await like(ola, jan);
  await like(jan, ola);
  await pass(ola, jan);
  const heard = events => events.filter(e => e.type === 'choice.changed').map(e => e.data.choice);
  await expect.poll(() => heard(hers)).toEqual(['passed', null, 'liked', 'passed']);
  expect(heard(his)).toEqual(['matched']);
});

test('over 40 days a small community is shown everyone but the answered and the resting', async () => {
  const world = await startWorld();
  const people = [];
  let day = 0;
  async function join(awayFrom = Infinity, backOn = Infinity) {
    const facts = people.length % 2 ? MAN : WOMAN;
    const member = await world.approvedMember('Member', facts);
    people.push({member, facts, awayFrom, backOn, lastDay: day, answered: new Set()});
  }
  for (const away of [[1], [2], [3, 37], [4, 38], [], [], [], [], [], []]) await join(...away);
  const luck = await fc.sample(fc.nat(11), {numRuns: 600, unbiased: true});
  const leftOut = {answered: 0, resting: 0};

  for (day = 1; day <= 40; day++) {
    world.clock.advance({days: 1});
    if (day % 10 === 0) await join();
    for (const visitor of people.filter(one => day < one.awayFrom || day >= one.backOn)) {
      const {member, answered} = visitor;
      const shown = (await allPages(member, 'best')).map(card => card.userId);
      visitor.lastDay = day;
      const fitting = people.filter(one => one.facts !== visitor.facts);
      const open = fitting.filter(one => !answered.has(one.member.id));
      const expected = open.filter(one => day - one.lastDay <= 30);
      expect(shown.toSorted(), `day ${day}`).toEqual(expected.map(one => one.member.id).sort());
      leftOut.answered += fitting.length - open.length;
      leftOut.resting += open.length - expected.length;

      const answer = [like, pass, day < 25 ? write : pass][luck.pop()];
      const chosen = expected.findLast(one => one.awayFrom === Infinity)?.member;
      if (!answer || !chosen) continue;
      await answer(member, chosen);
      answered.add(chosen.id);
    }
  }
  expect(leftOut.answered).toBeGreaterThan(100);
  expect(leftOut.resting).toBeGreaterThan(20);
}, 60_000);
