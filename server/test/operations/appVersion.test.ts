import {expect, test} from 'vitest';
import {CLOSE_CODES, socketReady} from '#contract/socket/frames';
import {APP_STORE_HEADER, APP_VERSION_HEADER, isOlder, RELEASE} from '#contract/system/release';
import {override} from '../../src/services/deps.ts';
import {appVersionSettings} from '../../src/services/http/appVersion.ts';
import {readSettings} from '../../src/services/settings.ts';
import {VERSION} from '../../src/services/version.ts';
import {openSocket} from '../support/socket.ts';
import {startWorld} from '../support/world.ts';

test('the app names the release of the package', () => {
  expect(RELEASE, 'Set it in contract/system/release.ts.').toBe(VERSION);
});

test('releases are compared by number', () => {
  expect([
    isOlder('0.9.0', '0.10.0'),
    isOlder('1.0.0', '0.10.0'),
    isOlder('1.2.3', '1.2.3'),
  ]).toEqual([true, false, false]);
});

test('an app below the minimum is told to update, and every other client is served', async () => {
  const world = await startWorld({env: {MIN_APP_VERSION: RELEASE}});
  const token = await (await world.approvedMember('Ola')).accessToken();
  const ask = release =>
    fetch(`${world.url}/api/me`, {
      headers: {authorization: `Bearer ${token}`, ...(release && {[APP_VERSION_HEADER]: release})},
    });
  async function connect(appVersion) {
    const socket = await openSocket(world);
    socket.send({type: 'auth', data: {token, appVersion}});
    return socket;
  }

  const refused = await ask('0.0.9');
  expect(refused.status).toBe(426);
  expect(await refused.json()).toMatchObject({code: 'update_required'});
  expect(refused.headers.get(APP_STORE_HEADER)).toBeNull();
  expect(await (await connect('0.0.9')).closed).toBe(CLOSE_CODES.update_required);

  for (const release of [RELEASE, '99.0.0', undefined, 'nightly']) {
    expect((await ask(release)).status, release).toBe(200);
    await (await connect(release)).hears(socketReady);
  }
});

test("the refusal names the app's page in the App Store", async () => {
  // On its own, the id would be refused as half of the App Store's settings.
  const settings = readSettings(appVersionSettings.schema, {
    MIN_APP_VERSION: RELEASE,
    APPLE_APP_ID: '123',
  });
  const world = await startWorld({
    extensions: [{overrides: [override(appVersionSettings, () => settings)]}],
  });
  const {headers} = await fetch(`${world.url}/api/health`, {
    headers: {[APP_VERSION_HEADER]: '0.0.9'},
  });
  expect(headers.get(APP_STORE_HEADER)).toBe('https://apps.apple.com/app/id123');
});

test.each([
  ['2', 'must be a release such as'],
  ['999.0.0', 'must not be above this release'],
])('a minimum of %s stops the start', (MIN_APP_VERSION, complaint) => {
  expect(() => readSettings(appVersionSettings.schema, {MIN_APP_VERSION})).toThrow(complaint);
});
