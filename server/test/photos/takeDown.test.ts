import {expect, test} from 'vitest';
import {deleteMe} from '#contract/account/endpoints';
import {getMe} from '#contract/account/me';
import {getMember} from '#contract/members/endpoints';
import {reportMember} from '#contract/reports/endpoints';
import {itemOf, readCase, suspended, takenDown} from '../support/moderation.ts';
import {startWorld} from '../support/world.ts';

const status = async (url: string, headers = {}) => (await fetch(url, {headers})).status;

const ENDINGS = {
  'it is no longer approved': ({world, ola}) =>
    world.db
      .updateTable('photos')
      .set({reviewStatus: 'rejected'})
      .where('userId', '=', ola.id)
      .execute(),
  'its owner is taken down': ({moderator, ola}) => takenDown(moderator, ola),
  'its owner is suspended': ({moderator, ola}) => suspended(moderator, ola),
  'its owner leaves': ({ola}) => ola.call(deleteMe),
};

test.each(Object.keys(ENDINGS))(
  'once %s, a photo’s URL fails for members, though a moderator still sees the evidence',
  async ending => {
    const world = await startWorld();
    const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
    const moderator = await world.moderator();
    const [photo] = (await jan.call(getMember, {params: {userId: ola.id}})).photos;
    const cached = {'if-none-match': (await fetch(photo.url)).headers.get('etag')};
    expect(await status(photo.url, cached)).toBe(304);
    await jan.call(reportMember, {body: {userId: ola.id, reason: 'fake'}});
    const {details} = await readCase(moderator, await itemOf(world, 'report', ola), 'report');

    await ENDINGS[ending]({world, moderator, ola});

    for (const url of [photo.url, photo.cardUrl, photo.thumbUrl])
      expect(await status(url)).toBe(404);
    expect(await status(photo.url, cached)).toBe(404);
    expect(await status(details.reports[0].photos[0].url)).toBe(200);
  },
);

test('an owner sees her photo while it awaits review, and after she is taken down', async () => {
  const world = await startWorld();
  const ola = await world.member('Ola');
  const ownPhoto = async () => status((await ola.call(getMe)).profile.photos[0].url);

  expect(await ownPhoto()).toBe(200);
  await takenDown(await world.moderator(), await world.approve(ola));
  expect(await ownPhoto()).toBe(200);
});
