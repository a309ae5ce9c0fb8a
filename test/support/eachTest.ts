import {cleanup, configure} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {reportServerAnswered} from '../../src/services/connectivity';
import {endSession, signOutTokens} from '../../src/services/session';
import {persistor, sessionClosed, store} from '../../src/services/store';
import {resetApi} from './api';
import {speak} from './language';
import {SilentSocket} from './socket';

// A page is compiled when a test first opens it.
configure({asyncUtilTimeout: 15_000});

Object.assign(globalThis, {WebSocket: SilentSocket});

beforeAll(
  () =>
    new Promise<void>(resolve => {
      const resolveOnceLoaded = () => persistor.getState().bootstrapped && resolve();
      persistor.subscribe(resolveOnceLoaded);
      resolveOnceLoaded();
    }),
);

beforeEach(async () => {
  Object.assign(AppState, {currentState: 'active'});
  resetApi();
  reportServerAnswered(true);
  await speak('en');
});

afterEach(async () => {
  await cleanup();
  await endSession('signed_out');
  store.dispatch(sessionClosed('signed_out'));
  for (const token of signOutTokens.get().owed) signOutTokens.actions.delivered(token);
  await persistor.flush();
  // A finished transition leaves a frame pending, which must not outlive the file's last test.
  await new Promise(requestAnimationFrame);
});
