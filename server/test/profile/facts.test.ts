import sharp from 'sharp';
import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {previewDealBreakers} from '#contract/dealBreakers/endpoints';
import {getMember} from '#contract/members/endpoints';
import {getMemberFile} from '#contract/moderation/members';
import {cropPhoto} from '#contract/photos/endpoints';
import type {PhotoSize} from '#contract/photos/views';
import {updateProfile, type ProfileChanges} from '#contract/profile/endpoints';
import {reportMember} from '#contract/reports/endpoints';
import {photoKey} from '../../src/features/photos/index.ts';
import {mediaStore} from '../../src/services/media/index.ts';
import {upload} from '../support/photos.ts';
import {startWorld} from '../support/world.ts';

async function olaAndJan() {
  const world = await startWorld();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  return {
    ...{world, ola, jan},
    photoId: (await ola.call(getMe)).profile!.photos[0]!.id,
    edit: (body: ProfileChanges) => ola.call(updateProfile, {body}),
    seen: () => jan.call(getMember, {params: {userId: ola.id}}),
  };
}

test('fixed facts show at once, leave the score alone and ask for no review', async () => {
  const {edit, seen} = await olaAndJan();
  const {score} = await seen();
  const facts = {
    education: 'master',
    heightCm: 168,
    languages: ['pl', 'uk'],
    drinking: 'rarely',
    settleIn: 'NO',
  } satisfies ProfileChanges;

  expect(await edit(facts)).toMatchObject({reviewStatus: 'approved'});
  expect(await seen()).toMatchObject({...facts, score});
});

test('written facts wait for review, are frozen as evidence, and go at once when cleared', async () => {
  const {world, ola, jan, photoId, edit, seen} = await olaAndJan();
  const written = {occupation: 'Vet', hometown: 'Ełk', captions: [{photoId, text: 'At home'}]};
  await edit(written);
  expect(JSON.stringify(await seen())).not.toMatch(/"Vet"|Ełk|At home/);

  await world.approve(ola);
  expect(await seen()).toMatchObject({
    occupation: 'Vet',
    hometown: 'Ełk',
    photos: [{caption: 'At home'}],
  });
  await jan.call(reportMember, {body: {userId: ola.id, reason: 'other', text: 'Look at this'}});

  const cleared = await edit({occupation: ' ', hometown: null, captions: [{photoId, text: ''}]});
  expect(cleared.reviewStatus).toBe('approved');
  expect(JSON.stringify(await seen())).not.toMatch(/"Vet"|Ełk|At home/);
  expect(await world.db.selectFrom('reports').select('profile').execute()).toMatchObject([
    {profile: written},
  ]);
});

test('a caption goes with its photo', async () => {
  const {ola, photoId, edit} = await olaAndJan();
  await edit({captions: [{photoId, text: 'At home'}]});
  expect((await edit({photoIds: [(await upload(ola)).id]})).captions).toEqual([]);
});

test('contact details are pointed out wherever they were written', async () => {
  const {world, ola, photoId, edit} = await olaAndJan();
  const moderator = await world.moderator();
  const text = 'Call 600 100 200';
  for (const written of [{occupation: text}, {hometown: text}, {captions: [{photoId, text}]}]) {
    await edit({occupation: null, hometown: null, captions: [], ...written});
    const {signals} = await moderator.call(getMemberFile, {params: {userId: ola.id}});
    expect(signals).toContainEqual({kind: 'contact_details', found: ['phone']});
  }
});

test('an impossible height, or a caption too long or astray, is refused by name', async () => {
  const {jan, photoId, edit} = await olaAndJan();
  const refusalOf = async (body: ProfileChanges) =>
    JSON.stringify(await edit(body).catch((error: object) => ({...error})));
  for (const heightCm of [1.8, 99, 251]) {
    expect(await refusalOf({heightCm})).toMatch(/"heightCm":"Enter your height .* 100 to 250/);
  }
  expect(await refusalOf({captions: [{photoId, text: 'a'.repeat(101)}]})).toMatch(
    /"captions[^"]*":"[^"]*100/,
  );
  expect(await refusalOf({captions: [{photoId: jan.id, text: 'Hi'}]})).toMatch(/must belong to/);
});

test('one accepted language is enough, and the preview counts by it', async () => {
  const {jan, edit} = await olaAndJan();
  await edit({languages: ['pl', 'uk']});
  const preview = (...accepted: ('uk' | 'de')[]) =>
    jan.call(previewDealBreakers, {body: {languages: {accepted, acceptUnanswered: true}}});
  expect(await preview('uk', 'de')).toEqual({total: 1, hidden: 0});
  expect(await preview('de')).toEqual({total: 1, hidden: 1});
});

test('a crop recuts the card and thumbnail at once, and leaves the whole photo alone', async () => {
  const {world, ola, jan, photoId, seen} = await olaAndJan();
  const halves = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200">
    <rect width="400" height="200" fill="blue"/><rect width="200" height="200" fill="red"/></svg>`;
  const {id} = await upload(ola, await sharp(Buffer.from(halves)).png().toBuffer());
  const file = (size: PhotoSize) => world.deps.use(mediaStore).get(photoKey(id, size));
  const redIn = async (size: PhotoSize) =>
    (await sharp((await file(size))!).stats()).channels[0]!.mean;
  const whole = await file('full');

  await ola.call(cropPhoto, {params: {id}, body: {x: 0, y: 50, zoom: 100}});
  expect(Math.min(await redIn('card'), await redIn('thumb'))).toBeGreaterThan(240);
  await ola.call(cropPhoto, {params: {id}, body: {x: 100, y: 100, zoom: 300}});
  expect(Math.max(await redIn('card'), await redIn('thumb'))).toBeLessThan(15);
  expect(await file('full')).toEqual(whole);

  const before = (await seen()).photo!;
  const call = {params: {id: photoId}, body: {x: 10, y: 0, zoom: 200}};
  await expect(jan.call(cropPhoto, call)).rejects.toMatchObject({code: 'not_found'});
  await ola.call(cropPhoto, call);
  const {photo} = await seen();
  expect(photo).toMatchObject({crop: call.body, url: before.url});
  expect(photo!.cardUrl).not.toBe(before.cardUrl);
});
