import {expect, test} from 'vitest';
import {search} from '#contract/discovery/endpoints';
import {approveCase, rejectCase} from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import {drawPose, FACE_POSES, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {forgetSelfies} from '../../src/features/verification/feature.ts';
import {itemOf, picture, queueOf, readCase, selfieSent} from '../support/moderation.ts';
import {startWorld, type World} from '../support/world.ts';

const selfiesIn = (world: World) =>
  world.db.selectFrom('verifications').select('userId').where('selfie', 'is not', null).execute();

test('a pose works once and for ten minutes, and cannot be drawn without end', async () => {
  const world = await startWorld();
  const ola = await world.member('Ola');
  const file = await picture(1).toBuffer();
  async function draw() {
    const drawn = await ola.call(drawPose, {body: {faceOnly: true}});
    if (drawn.status !== 'posing') throw new Error(drawn.status);
    expect(FACE_POSES).toContain(drawn.pose);
    return {params: {id: drawn.id}, file};
  }
  await expect(draw()).rejects.toMatchObject({code: 'verification_not_open'});
  await world.approve(ola);

  const replaced = await draw();
  const late = await draw();
  await expect(ola.call(sendSelfie, replaced)).rejects.toMatchObject({status: 404});
  world.clock.advance({minutes: 10});
  await expect(ola.call(sendSelfie, late)).rejects.toMatchObject({code: 'pose_expired'});

  const answer = await draw();
  expect(
    (await ola.send(sendSelfie, {...answer, file: Buffer.from('not a picture')})).statusCode,
  ).toBeGreaterThanOrEqual(400);
  expect(await ola.call(sendSelfie, answer)).toEqual({status: 'pending'});
  await expect(ola.call(sendSelfie, answer)).rejects.toMatchObject({code: 'pose_expired'});
  await expect(draw()).rejects.toMatchObject({code: 'verification_not_open'});
  await expect(draw()).rejects.toMatchObject({code: 'rate_limited'});

  world.clock.advance({days: 31});
  await world.run(forgetSelfies);
  expect([await selfiesIn(world), await queueOf(await world.moderator())]).toEqual([[], []]);
});

test('a selfie is deleted with its decision, and the badge lasts while a compared photo does', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  await world.approvedMember('Ewa');
  const verified = async () =>
    (await jan.call(search, {body: {verified: true}})).items.map(card => card.displayName);

  await selfieSent(ola);
  const params = await itemOf(world, 'verification', ola);
  const {details, member} = await readCase(moderator, params, 'verification');
  expect(details.selfie).toMatch(/^data:image\/webp;base64,UklGR/);
  await moderator.call(rejectCase, {params, body: {reason: 'wrong_pose'}});
  expect(await ola.call(getVerification)).toEqual({status: 'open', lastRefusal: 'wrong_pose'});
  expect([await selfiesIn(world), await verified()]).toEqual([[], []]);

  await selfieSent(ola);
  await moderator.call(approveCase, {params: await itemOf(world, 'verification', ola)});
  expect([await selfiesIn(world), await verified()]).toEqual([[], ['Ola']]);

  const added = await world.photoRow(ola.id);
  await ola.call(updateProfile, {body: {photoIds: [member!.photos[0]!.id, added]}});
  await world.approve(ola);
  expect(await verified()).toEqual(['Ola']);
  await ola.call(updateProfile, {body: {photoIds: [added]}});
  expect(await verified()).toEqual([]);
});
