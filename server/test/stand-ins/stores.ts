import {stores} from '../../src/features/billing/index.ts';
import type {Extension} from '../../src/server.ts';
import {override} from '../../src/services/deps.ts';
import {startAppStore} from './appStore.ts';
import {startGooglePlay} from './googlePlay.ts';

/** Both stores' stand-ins, and the extension that puts them behind a server. They keep its time. */
export async function startStores() {
  let now = () => new Date();
  const apple = await startAppStore(() => now());
  const google = await startGooglePlay(() => now());
  const extension: Extension = {
    overrides: [
      override(stores, async deps => {
        now = () => deps.clock.now();
        return {...(await stores(deps)), ios: apple.store, android: google.store};
      }),
    ],
  };
  return {apple, google, extension};
}
