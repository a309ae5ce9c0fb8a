import {once} from 'node:events';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {request} from 'node:http';
import path from 'node:path';
import {expect, test} from 'vitest';
import {listUnusedPhotos} from '#contract/photos/endpoints';
import {NEWCOMER_UPLOADS_PER_DAY} from '#contract/photos/limits';
import {upload} from '../support/photos.ts';
import {startWorld} from '../support/world.ts';

test('an account has a newcomer’s limit until a moderator first approves it', async () => {
  const world = await startWorld();
  const ola = await world.member('Ola');
  for (let count = 0; count < NEWCOMER_UPLOADS_PER_DAY; count++)
    await expect(upload(ola, Buffer.from('hello'))).rejects.toMatchObject({status: 415});
  await expect(upload(ola)).rejects.toMatchObject({status: 429, code: 'rate_limited'});

  await upload(await world.approve(ola));
});

test('an account’s uploads take turns, hold up nobody else, and outlive ones that were dropped', async () => {
  const world = await startWorld();
  const [ola, jan] = [await world.account(), await world.account()];
  const counted = async () =>
    (await world.db.selectFrom('rateLimits').select('count').execute()).reduce(
      (sum, {count}) => sum + count,
      0,
    );
  const before = await counted();
  const headers = {
    authorization: `Bearer ${await ola.accessToken()}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const unfinished = [1, 2].map(() =>
    request(`${world.url}/api/photos`, {method: 'POST', headers}),
  );
  for (const call of unfinished)
    call.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
  await expect.poll(counted).toBe(before + 2);

  const waiting = upload(ola);
  await upload(jan);
  await upload(jan);
  expect((await ola.call(listUnusedPhotos)).items).toEqual([]);

  for (const call of unfinished.toReversed()) await once(call.destroy(), 'error');
  const {id} = await waiting;
  expect((await ola.call(listUnusedPhotos)).items).toMatchObject([{id}]);
});

test('a disk that takes no more is a passing failure, which leaves no photo behind', async () => {
  const world = await startWorld();
  const ola = await world.account();
  const folder = path.join(world.deps.settings.dataDir, 'media/photos');
  await writeFile(folder, 'in the way');

  await expect(upload(ola)).rejects.toMatchObject({status: 503, code: 'service_unavailable'});
  expect((await ola.call(listUnusedPhotos)).items).toEqual([]);

  await rm(folder);
  await mkdir(folder);
  await upload(ola);
});
