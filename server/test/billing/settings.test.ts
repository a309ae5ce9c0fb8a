import {generateKeyPairSync} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {appStoreNotification, googlePlayNotification} from '#contract/billing/endpoints';
import {practiceBuy} from '#contract/demo/practiceStore';
import {createAuthority} from '../../demo/practiceStore/authority.ts';
import {practiceStore} from '../../demo/practiceStore/index.ts';
import {appStoreSettings, googlePlaySettings} from '../../src/features/billing/settings.ts';
import {startWorld} from '../support/world.ts';
import {verify} from './market.ts';

test('a store without settings keeps the app retrying, and half its settings stop the server', async () => {
  const world = await startWorld();
  const claim = {platform: 'android', productId: 'coins_50', token: 'token'} as const;
  await expect(verify(await world.account(), {claim})).rejects.toMatchObject({status: 503});
  const notification = world.stranger.call(appStoreNotification, {
    body: {signedPayload: 'anything'},
  });
  await expect(notification).rejects.toMatchObject({status: 404});

  const {deps} = world;
  const given = (env: Record<string, string>) => ({...deps, settings: {...deps.settings, env}});
  expect(() => appStoreSettings(given({APPLE_BUNDLE_ID: 'example.app'}))).toThrow(
    'APPLE_KEY_ID: is required',
  );
  expect(() => googlePlaySettings(given({GOOGLE_PLAY_KEY_FILE: 'missing.json'}))).toThrow(
    'GOOGLE_PLAY_KEY_FILE: must name',
  );
});

test('a configured server trusts neither the practice store nor an unsigned push', async () => {
  const demo = await startWorld({extensions: [practiceStore]});
  const shopper = await demo.account();
  const {productId, token} = await shopper.call(practiceBuy, {body: {productId: 'coins_50'}});
  const claim = {platform: 'ios', productId, token} as const;
  expect((await verify(shopper, {claim})).coins).toBe(50);
  await demo.close();

  const folder = await mkdtemp(path.join(tmpdir(), 'store-keys-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  async function file(name: string, content: string | Buffer) {
    await writeFile(path.join(folder, name), content);
    return path.join(folder, name);
  }
  const key = generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const world = await startWorld({
    env: {
      APPLE_BUNDLE_ID: 'example.practice.store',
      APPLE_APP_ID: '1',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: await file('key.p8', key),
      APPLE_ROOT_CERTIFICATE_FILES: await file('root.cer', (await createAuthority()).root),
      GOOGLE_PLAY_PACKAGE: 'example.dating',
      GOOGLE_PLAY_KEY_FILE: await file(
        'play.json',
        JSON.stringify({client_email: 'api@project.example', private_key: key}),
      ),
      GOOGLE_PLAY_PUSH_ACCOUNT: 'push@project.example',
    },
  });
  const ola = await world.account();
  await expect(verify(ola, {claim})).rejects.toMatchObject({code: 'invalid_purchase'});
  await expect(ola.call(practiceBuy, {body: {productId}})).rejects.toMatchObject({status: 404});
  const push = world.stranger.call(googlePlayNotification, {
    body: {message: {data: 'e30=', messageId: '1'}},
  });
  await expect(push).rejects.toMatchObject({status: 401});
});
