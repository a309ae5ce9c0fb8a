import {expect, test} from 'vitest';
import {getMemberFile} from '#contract/moderation/members';
import {approveCase} from '#contract/moderation/queue';
import {RETENTION_DAYS} from '#contract/moderation/retention';
import {drawPose, sendSelfie} from '#contract/verification/endpoints';
import {forgetSelfies} from '../../src/features/verification/feature.ts';
import {itemOf, picture} from '../support/moderation.ts';
import {about} from '../support/ties.ts';
import {startWorld} from '../support/world.ts';

const signsOf = async (moderator, member, kind) =>
  (await moderator.call(getMemberFile, about(member))).signals.filter(sign => sign.kind === kind);

test('a copy of a selfie that another account sent is a signal, until its hash is forgotten', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  async function verified(name, selfie) {
    const member = await world.approvedMember(name);
    const pose = await member.call(drawPose, {body: {}});
    if (pose.status !== 'posing') throw new Error(pose.status);
    await member.call(sendSelfie, {params: {id: pose.id}, file: await selfie.toBuffer()});
    await moderator.call(approveCase, {params: await itemOf(world, 'verification', member)});
    return member;
  }
  const ola = await verified('Ola', picture(1));
  const ewa = await verified('Ewa', picture(2));
  const copier = await verified('Kasia', picture(1).jpeg({quality: 50}));
  expect(await signsOf(moderator, copier, 'reused_selfie')).toMatchObject([
    {otherUserIds: [ola.id]},
  ]);
  expect(await signsOf(moderator, ewa, 'reused_selfie')).toEqual([]);

  world.clock.advance({days: RETENTION_DAYS.selfieHashes + 1});
  await world.run(forgetSelfies);
  expect(await world.db.selectFrom('selfieHashes').selectAll().execute()).toEqual([]);
});

test('an address at a throwaway service is marked', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const ola = await world.member('Ola');
  async function signsAt(email) {
    await world.db.updateTable('users').set({email}).where('id', '=', ola.id).execute();
    return signsOf(moderator, ola, 'throwaway_address');
  }
  expect(await signsAt('ola@eu.mailinator.com')).toMatchObject([{domain: 'mailinator.com'}]);
  for (const domain of [
    'gmail.com',
    'wp.pl',
    'o2.pl',
    'onet.pl',
    'interia.pl',
    'privaterelay.appleid.com',
  ])
    expect(await signsAt(`ola@${domain}`)).toEqual([]);
});
