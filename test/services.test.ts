import {createSlice} from '@reduxjs/toolkit';
import * as Keychain from 'react-native-keychain';
import {getMe} from '#contract/account/me';
import {refreshSession} from '#contract/auth/endpoints';
import {commonErrors} from '#contract/common/errors';
import {uploadPhoto} from '#contract/photos/endpoints';
import {NO_RESPONSE, refuse, serve} from './support/api';
import {JAN_ID, meOf, OLA_ID, sessionOf} from './support/fixtures';
import {isOnline} from '../src/services/connectivity';
import {chooseLanguage, i18n} from '../src/services/i18n';
import {adoptSession, endSession, session} from '../src/services/session';
import {addSlice} from '../src/services/store';
import {tokenVault} from '../src/services/tokens';
import {call} from '../src/services/http';

const unauthorized = refuse(commonErrors.unauthorized);

function note(name: string, options: Parameters<typeof addSlice>[1]) {
  return addSlice(
    createSlice({name, initialState: '', reducers: {written: () => 'text'}}),
    options,
  );
}

beforeEach(() => adoptSession(sessionOf(OLA_ID)));

test('simultaneous 401s share one refresh and are then repeated', async () => {
  const renewed = sessionOf(OLA_ID, 2);
  const refreshes = serve(refreshSession, renewed);
  serve(getMe, ({headers}) =>
    headers.Authorization === `Bearer ${renewed.accessToken}` ? meOf() : unauthorized,
  );

  const results = await Promise.all([call(getMe), call(getMe), call(getMe)]);

  expect(results.map(({data}) => data?.userId)).toEqual([OLA_ID, OLA_ID, OLA_ID]);
  expect(refreshes.map(({body}) => body)).toEqual([{refreshToken: 'refresh-1'}]);
  expect(await tokenVault.read()).toBe('refresh-2');
});

test('a lost refresh response signs nobody out, and a refused one does', async () => {
  serve(getMe, unauthorized);
  serve(refreshSession, NO_RESPONSE);
  expect((await call(getMe)).error?.code).toBe('offline');
  expect([isOnline(), session.get().userId, await tokenVault.read()]).toEqual([
    false,
    OLA_ID,
    'refresh-1',
  ]);

  serve(refreshSession, unauthorized);
  await call(getMe);
  expect([isOnline(), session.get().userId, await tokenVault.read()]).toEqual([
    true,
    null,
    undefined,
  ]);
});

test('a keychain that cannot be read leads to signing in again', async () => {
  serve(getMe, unauthorized);
  serve(refreshSession, unauthorized);
  jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('Decryption failed'));

  expect((await call(getMe)).error?.status).toBe(401);
  expect(session.get()).toMatchObject({userId: null, expiredUserId: OLA_ID});
});

test('signing out while a new token is being stored is not undone', async () => {
  await Promise.all([adoptSession(sessionOf(OLA_ID, 2)), endSession('signed_out')]);
  expect([session.get().userId, await tokenVault.read()]).toEqual([null, undefined]);
});

test('an answer to a request from before a failure does not end the outage', async () => {
  let answer = () => {};
  serve(getMe, () => new Promise(resolve => (answer = () => resolve(meOf()))));
  serve(uploadPhoto, NO_RESPONSE);
  const earlier = call(getMe);
  await call(uploadPhoto);
  answer();
  await earlier;
  expect(isOnline()).toBe(false);

  serve(getMe, meOf());
  await call(getMe);
  expect(isOnline()).toBe(true);
});

test('a 423 marks the account suspended until the server answers again', async () => {
  serve(getMe, refuse(commonErrors.suspended));
  await call(getMe);
  expect(session.get().suspended).toBe(true);

  serve(getMe, meOf());
  await call(getMe);
  expect(session.get().suspended).toBe(false);
});

test('calls name the language and wait 10 s, except uploads', async () => {
  chooseLanguage('pl');
  const reads = serve(getMe, meOf());
  const uploads = serve(uploadPhoto, NO_RESPONSE);
  await call(getMe);
  await call(uploadPhoto, {}, {file: {uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg'}});

  expect(reads).toMatchObject([{timeout: 10_000, headers: {'Accept-Language': 'pl'}}]);
  expect(uploads).toMatchObject([{timeout: 0}]);
});

test('an answer that arrives after another account signed in is dropped', async () => {
  serve(getMe, async () => {
    await adoptSession(sessionOf(JAN_ID));
    return meOf();
  });
  expect(await call(getMe)).toMatchObject({error: {code: 'cancelled'}});
});

test('drafts outlive an expired session of the same account, and nothing else does', async () => {
  const draft = note('draft', {lifetime: 'account'});
  const copy = note('copy', {lifetime: 'session'});
  draft.actions.written();
  copy.actions.written();

  await endSession('expired');
  await adoptSession(sessionOf(OLA_ID));
  expect([draft.get(), copy.get()]).toEqual(['text', '']);

  await endSession('expired');
  await adoptSession(sessionOf(JAN_ID));
  expect(draft.get()).toBe('');

  draft.actions.written();
  await endSession('signed_out');
  await adoptSession(sessionOf(JAN_ID));
  expect(draft.get()).toBe('');
});

test('a new version of a slice ignores what the old one stored', () => {
  note('shape', {lifetime: 'session'}).actions.written();
  expect(note('shape', {lifetime: 'session'}).get()).toBe('text');
  expect(note('shape', {lifetime: 'session', version: 2}).get()).toBe('');
});

test('Polish plurals and genders are right without the plural rules that Hermes lacks', () => {
  i18n.addResourceBundle('pl', 'test', {
    people_one: 'osoba',
    people_few: 'osoby',
    people_many: 'osób',
    wrote_woman: 'napisała',
    wrote: 'pisze',
  });
  const t = i18n.getFixedT('pl', 'test');
  expect([1, 2, 5, 12, 22].map(count => t('people', {count}))).toEqual([
    'osoba',
    'osoby',
    'osób',
    'osób',
    'osoby',
  ]);
  expect(['woman', 'nonbinary'].map(context => t('wrote', {context}))).toEqual([
    'napisała',
    'pisze',
  ]);
});
