import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {addSlice, store} from '../../src/services/store';
import {files, type SavedPhone} from './phones';

const load = jest.requireActual;

/** Loads the app afresh on a phone that holds this state. Only signing in works: the rest is down. */
async function coldStart({storage, keychain, userId, hasProfile}: SavedPhone) {
  jest.resetModules();
  const {createAsyncStorage} = jest.requireMock('@react-native-async-storage/async-storage');
  await createAsyncStorage('state').setMany(storage);
  for (const [service, password] of Object.entries(keychain)) {
    await jest.requireMock('react-native-keychain').setGenericPassword('', password, {service});
  }

  const {NO_RESPONSE, resetApi, serve} = load<typeof import('../support/api')>('../support/api');
  const {meOf, sessionOf} = load<typeof import('../support/fixtures')>('../support/fixtures');
  resetApi();
  for (const method of ['GET', 'POST', 'PUT'] as const) {
    serve({method, path: '/.*'} as Parameters<typeof serve>[0], NO_RESPONSE);
  }
  serve(load('#contract/account/me').getMe, meOf({userId, ...(!hasProfile && {profile: null})}));
  const renewals = serve(load('#contract/auth/endpoints').refreshSession, sessionOf(userId));

  const {render} = load<typeof import('@testing-library/react-native/pure')>(
    '@testing-library/react-native/pure',
  );
  const {AppState, Linking} = load('react-native');
  AppState.currentState = 'active';
  return {
    renewals,
    language: load('../../src/services/i18n').currentLanguage,
    signOut: () => load('../../src/services/session').endSession('signed_out'),
    open(path: string | null) {
      Linking.getInitialURL.mockResolvedValue(path && `datingservice://${path}`);
      return render(load('react').createElement(load('../../src/App').App));
    },
  };
}

test.each(files.globSync('test/releases/*/*.phone.json'))('the app opens %s', async file => {
  const phone: SavedPhone = JSON.parse(files.readFileSync(file, 'utf8'));
  const app = await coldStart(phone);
  const patience = {timeout: 15_000};

  for (const {path, shown, typed} of phone.screens) {
    const view = await app.open(path);
    for (const text of shown) await view.findAllByText(text, {exact: false}, patience);
    for (const text of typed) await view.findByDisplayValue(text, {}, patience);
    await view.unmount();
  }
  expect(app.language()).toBe(phone.language);
  expect(Object.values(phone.keychain)).toContain(app.renewals[0]?.body?.refreshToken);
  await app.signOut();
});

test('a change of shape upgrades what only this device has, and drops a copy', () => {
  const notes = (name: string) => createSlice({name, initialState: {lines: ['']}, reducers: {}});
  const draft = addSlice(notes('draft'), {
    lifetime: 'account',
    upgrades: [(text: string) => ({text}), ({text}: {text: string}) => ({lines: text.split('\n')})],
  });
  const copy = addSlice(notes('copy'), {lifetime: 'session', version: 2});
  const stored = (key: string, name: string, version: number, state: unknown) =>
    store.dispatch({type: REHYDRATE, key, payload: {[name]: {version, state}}});

  stored('account', 'draft', 1, 'a\nb');
  stored('session', 'copy', 1, 'a\nb');
  expect([draft.get(), copy.get()]).toEqual([{lines: ['a', 'b']}, {lines: ['']}]);
  expect(draft.get()).toBe(draft.get());
});
