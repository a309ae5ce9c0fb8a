import {say} from '../server/test/support/chat.ts';
import {acceptedDate} from '../server/test/support/dating.ts';
import {gatherCrowd} from '../bench/app/crowd.ts';
import {button, cardNames} from './support/screens.ts';
import {expect, expectAccessible, signIn, test} from './support/test.ts';
import type {Page} from '@playwright/test';

const tab = (page: Page, name: string) => page.getByRole('tab', {name: new RegExp(`^${name}\\b`)});
const offlineBanner = (page: Page) => page.getByRole('alert').filter({hasText: /^Offline/});
const composerOf = (page: Page) => page.getByRole('textbox', {name: 'Write a message'});

/** All that the app has stored on the device. */
async function stored(page: Page) {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

test('check 11: offline, what was seen can be read after a cold start, and Send is disabled', async ({
  world,
  openAs,
}) => {
  const {ola, jan} = await gatherCrowd(world, {cards: 1, messages: 1});
  await acceptedDate(world, jan, ola);
  await say(jan, ola, 'See you there');
  let page = await openAs(ola, {serviceWorkers: 'allow'});
  const device = page.context();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();

  await page.getByTestId('member-card').click();
  await expect(page.getByText('I restore old furniture.')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Dates').click();
  await expect(page.getByText('The tea room').filter({visible: true})).toBeVisible();
  await tab(page, 'Messages').click();
  await button(page, /^Jan/).click();
  await composerOf(page).fill('Until Sunday');
  await expect.poll(() => stored(page)).toMatch(/^(?=.*Until Sunday)(?=.*The very first message)/);

  await page.close();
  await device.setOffline(true);
  page = await device.newPage();
  await page.goto('/');
  await expect(offlineBanner(page)).toBeVisible();
  await expect.poll(() => cardNames(page)).toEqual(['Jan']);
  await expect(page.getByTestId('member-card').locator('img[src*="/card"]')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await page.getByTestId('member-card').click();
  await expect(page.getByText('I restore old furniture.')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Search').click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await tab(page, 'Dates').click();
  await expect(page.getByText('The tea room').filter({visible: true})).toBeVisible();
  await tab(page, 'Messages').click();
  await expect(offlineBanner(page)).toBeVisible();
  await button(page, /^Jan/).click();
  await expect(page.getByText('The very first message')).toBeVisible();
  await expect(composerOf(page)).toHaveValue('Until Sunday');
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);

  await say(jan, ola, 'Are you there?');
  await device.setOffline(false);
  await expect(page.getByTestId('message').filter({hasText: 'Are you there?'})).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
  await expect(button(page, 'Send')).toBeEnabled();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect
    .poll(() => stored(page), 'nothing remains for the next account')
    .not.toMatch(new RegExp(`Jan|Until Sunday|${ola.id}`));
  expect(await page.evaluate(() => caches.has('photos'))).toBe(false);
});

test('a silent server means Offline after 10 s, and a draft outlives that and the session', async ({
  world,
  openAs,
}) => {
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  await say(jan, ola, 'Hello');
  const page = await openAs(ola, {path: `/messages/${jan.id}`});
  await composerOf(page).fill('Good morning');
  await expect.poll(() => stored(page)).toMatch(/^(?=.*Good morning)(?=.*Hello)/);

  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(page.getByTestId('message'), 'painted before any answer').toHaveText('Hello');
  await expect(offlineBanner(page)).toBeVisible({timeout: 15_000});
  await expect(button(page, 'Send')).toBeDisabled();

  await page.context().clearCookies();
  await page.unrouteAll();
  await page.reload();
  await signIn(page, world, ola.email);
  await page.goto(`/messages/${jan.id}`);
  await expect(composerOf(page)).toHaveValue('Good morning');

  await composerOf(page).fill('Good evening');
  await page.reload();
  await expect(composerOf(page), 'typed just before the reload').toHaveValue('Good evening');
});
