import {getMember} from '../contract/members/endpoints.ts';
import {takenDown} from '../server/test/support/moderation.ts';
import {expect, test} from './support/test.ts';

test('a browser keeps a photo for when it is offline, until it learns of its take-down', async ({
  world,
  openAs,
}) => {
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const {photos} = await ola.call(getMember, {params: {userId: jan.id}});
  const page = await openAs(ola, {serviceWorkers: 'allow'});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const url = photos[0]!.url;
  const status = () => page.evaluate(url => fetch(url).then(({status}) => status), url);
  const isKept = () =>
    page.evaluate(async url => !!(await caches.match(url, {ignoreSearch: true})), url);

  expect([await status(), await isKept(), await status()]).toEqual([200, true, 200]);

  await takenDown(await world.moderator(), jan);
  await expect.poll(status).toBe(404);
  expect(await isKept()).toBe(false);
});
