import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {getMember} from '#contract/members/endpoints';
import {takeDownMember} from '#contract/moderation/members';
import {rejectCase} from '#contract/moderation/queue';
import {appealNotice} from '#contract/moderationNotices/endpoints';
import {updateProfile, type ProfileChanges} from '#contract/profile/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {itemOf, noticesOf, queueOf, takenDown} from '../support/moderation.ts';
import {startWorld} from '../support/world.ts';

const edit = (member: Actor, body: ProfileChanges) => member.call(updateProfile, {body});
const profileOf = async (member: Actor) => (await member.call(getMe)).profile!;

test('any saved change resubmits a rejected profile, whose note stands until then', async () => {
  const world = await startWorld();
  const [ola, moderator] = [await world.member('Ola'), await world.moderator()];
  const [first, second] = [(await profileOf(ola)).photos[0]!.id, await world.photoRow(ola.id)];
  await edit(ola, {photoIds: [first, second]});

  const changes: ProfileChanges[] = [
    {photoIds: [second, first]},
    {smoking: 'never'},
    {ageMin: 25},
    {hideAge: true},
  ];
  for (const [round, change] of changes.entries()) {
    const note = round % 2 ? undefined : `Make your second photo the main one (${round})`;
    const params = await itemOf(world, 'profile', ola);
    await moderator.call(rejectCase, {params, body: {reason: 'advertising', note}});
    const unchanged = await edit(ola, {displayName: 'Ola', paused: false});
    expect([unchanged.reviewStatus, unchanged.rejectNote]).toEqual(['rejected', note]);
    expect(await queueOf(moderator)).toEqual([]);

    const changed = await edit(ola, change);
    expect([changed.reviewStatus, changed.rejectNote]).toEqual(['pending_review', undefined]);
    expect(await queueOf(moderator)).toEqual(['profile Ola']);
  }

  await world.approve(ola);
  const body = {reason: 'advertising', note: 'No shop links'} as const;
  await moderator.call(takeDownMember, {params: {userId: ola.id}, body});
  expect(await profileOf(ola)).toMatchObject({rejectNote: 'No shop links'});
});

test('a switch or a preference leaves a waiting appeal alone, and an edit ends it', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const ola = await takenDown(moderator, await world.approvedMember('Ola'));
  const params = {id: (await noticesOf(ola))[0]!.id};
  await ola.call(appealNotice, {params, body: {text: 'I advertise nothing.'}});

  const changes = {paused: true, maxDistanceKm: 50};
  expect(await edit(ola, changes)).toMatchObject({...changes, reviewStatus: 'rejected'});
  expect(await queueOf(moderator)).toEqual(['appeal Ola']);

  await edit(ola, {bio: 'Without the shop'});
  expect(await queueOf(moderator)).toEqual(['profile Ola']);
});

test('fixed answers reach others at once, and open no case', async () => {
  const world = await startWorld();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const answers = {goal: 'relationship', religion: 'catholic', relocation: 'anywhere'} as const;

  expect(await edit(ola, answers)).toMatchObject({reviewStatus: 'approved'});

  const seen = await jan.call(getMember, {params: {userId: ola.id}});
  expect(seen).toMatchObject({...answers, scoreParts: {goal: 0}});
  expect(await queueOf(await world.moderator())).toEqual([]);
});

test('an answer that release 0.1.0 left waiting is published by approval or the next edit', async () => {
  const world = await startWorld();
  const [jan, moderator] = [await world.approvedMember('Jan'), await world.moderator()];
  const finishes = [
    (ola: Actor) => world.approve(ola),
    (ola: Actor) => edit(ola, {goal: 'friendship'}),
  ];
  for (const [index, finish] of finishes.entries()) {
    const ola = await world.approvedMember(index ? 'Ewa' : 'Ola');
    const seen = () => jan.call(getMember, {params: {userId: ola.id}});
    await edit(ola, {bio: 'Soon gone'});
    await world.db
      .updateTable('profileRevisions')
      .set({bio: null, smoking: 'never'})
      .where('userId', '=', ola.id)
      .where('reviewStatus', '=', 'pending_review')
      .execute();
    expect(await seen()).toMatchObject({smoking: null});

    await finish(ola);

    expect(await seen()).toMatchObject({smoking: 'never'});
    expect(await queueOf(moderator)).toEqual([]);
  }
});
