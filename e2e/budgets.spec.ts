import {resolve} from 'node:path';
import {
  callsByScreen,
  CARD,
  cardPhotoKb,
  MESSAGE,
  rowsRenderedByTyping,
} from '../bench/app/counts.ts';
import {gatherCrowd} from '../bench/app/crowd.ts';
import {FIRST_LOAD_MAX_KB, firstLoadKb} from '../bench/app/firstLoad.ts';
import {scrollThrough} from '../bench/app/inPage.ts';
import {expect, test} from './support/test.ts';

const MOST_CALLS = {
  Start: 18,
  Profile: 3,
  Search: 2,
  Dates: 2,
  Me: 3,
  Messages: 1,
  Conversation: 4,
};

test('the first load is within its budget', () => {
  for (const page of ['Welcome', 'Discover'] as const) {
    expect(
      firstLoadKb(resolve(import.meta.dirname, '../dist/web'), page),
      page,
    ).toBeLessThanOrEqual(FIRST_LOAD_MAX_KB);
  }
});

test('screens make few requests, mount few rows, and typing leaves the list alone', async ({
  world,
  openAs,
}) => {
  const {ola} = await gatherCrowd(world, {cards: 45, messages: 300});
  const page = await openAs(ola);
  await page.locator(CARD).first().waitFor();

  const calls = await callsByScreen(page);
  for (const [screen, most] of Object.entries(MOST_CALLS)) {
    expect
      .soft(calls[screen]!.length, `${screen}: ${calls[screen]!.join(', ')}`)
      .toBeLessThanOrEqual(most);
  }
  expect(await page.locator(CARD).count(), 'cards under other screens').toBeLessThanOrEqual(10);
  expect(await cardPhotoKb(page)).toBeLessThanOrEqual(60);
  expect(await rowsRenderedByTyping(page)).toBe(0);

  const {mostRows} = await page.evaluate(scrollThrough, {rows: MESSAGE, pixelsPerSecond: -10_000});
  await expect(page.getByText('The very first message', {exact: true})).toBeVisible();
  expect(mostRows).toBeLessThanOrEqual(80);

  await page.goto('/discover');
  await page.locator(CARD).first().waitFor();
  const cards = await page.evaluate(scrollThrough, {rows: CARD, pixelsPerSecond: 20_000});
  expect(cards.mostRows).toBeLessThanOrEqual(10);
});
