import {resolve} from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {startWorld, type World, type WorldOptions} from '../../server/test/support/world.ts';
import {PHONE} from './browser.ts';
import {signIn} from './signIn.ts';

export {expect, signIn};
export {expectAccessible, expectNothingClipped} from './checks.ts';

/** Playwright's context options, such as `locale: 'pl-PL'`, `colorScheme` or `viewport`. */
interface DeviceOptions extends BrowserContextOptions {
  path?: string;
}

interface Fixtures {
  /** Set with `test.use({worldOptions, webBuild: 'web-demo'})`. */
  worldOptions: WorldOptions;
  webBuild: 'web' | 'web-demo';
  world: World;
  /** Opens the app on a device of its own, signed out. */
  visit: (options?: DeviceOptions) => Promise<Page>;
  /** Opens the app on a device of its own and signs in there with a mailed code. */
  openAs: (person: {email: string}, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  worldOptions: [{}, {option: true}],
  webBuild: ['web', {option: true}],

  async world({worldOptions, webBuild}, provide) {
    const webRoot = resolve(import.meta.dirname, '../../dist', webBuild);
    const world = await startWorld({webRoot, workers: true, now: new Date(), ...worldOptions});
    await provide(world);
    await world.close();
  },

  async visit({browser, world}, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async ({path = '/', ...options} = {}) => {
      // The service worker downloads the whole app, which only tests of offline starts need.
      const context = await browser.newContext({
        ...PHONE,
        baseURL: world.url,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', error => crashes.push(error.error().stack ?? error.error().message));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  async openAs({visit, world}, provide) {
    await provide(async ({email}, options) => {
      const page = await visit(options);
      await signIn(page, world, email);
      return page;
    });
  },
});
