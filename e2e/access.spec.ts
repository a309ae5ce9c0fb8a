import type {Page} from '@playwright/test';
import {discover} from '#contract/discovery/endpoints';
import {gatherCrowd} from '../bench/app/crowd.ts';
import {button} from './support/screens.ts';
import {expect, expectAccessible, test} from './support/test.ts';

const MOST_STOPS_BETWEEN_CARDS = 8;

/** The names of what the Tab key reaches next. */
async function tabThrough(page: Page, stops: number) {
  const names = [];
  while (names.length < stops) {
    await page.keyboard.press('Tab');
    names.push(await page.locator(':focus').evaluate(stop => stop.ariaLabel ?? stop.textContent));
  }
  return names;
}

test('the focus follows the reading order, into a page or a sheet and back; nothing moves if asked', async ({
  world,
  openAs,
}) => {
  await world.approvedMember('Jan');
  const page = await openAs(await world.approvedMember('Ola'), {reducedMotion: 'reduce'});
  const card = page.getByTestId('member-card');

  await card.press('Enter');
  await expect(page.getByRole('heading', {level: 1, name: /^Jan/})).toBeFocused();
  await expect(page.getByText('Ways to begin')).toBeVisible();
  await button(page, 'Back').focus();
  expect(await tabThrough(page, 4)).toEqual([
    'Add to favourites',
    'Add to friends',
    'Report or block',
    'Enlarge photo 1 of 1',
  ]);
  await button(page, 'Back').press('Enter');
  await expect(card).toBeFocused();

  await page.evaluate(() =>
    addEventListener('animationstart', () => (document.body.dataset.moved = 'yes')),
  );
  await button(page, 'Anywhere').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.locator('[aria-hidden=true]:focus'), 'not on the backdrop').toHaveCount(0);
  await button(page, 'Save').focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus'), 'kept in the sheet').toHaveCount(1);
  await page.getByRole('switch', {name: 'Only people near me'}).press('Space');
  expect(await tabThrough(page, 1)).toEqual(['Decrease: Distance']);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Anywhere')).toBeFocused();
  await expect(page.locator('body')).not.toHaveAttribute('data-moved');
});

test('the Tab key passes every card of a long list in turn, and messages are read in order', async ({
  world,
  openAs,
}) => {
  const {ola, jan} = await gatherCrowd(world, {cards: 15, messages: 60});
  const names = (await ola.call(discover)).items.map(card => card.displayName);
  const page = await openAs(ola);
  const cards = page.getByTestId('member-card');
  const card = (name: string) => cards.filter({hasText: `${name},`});
  // Each card's own buttons, and an invitation after the first row, lie between two cards.
  async function toNextCard(key: string) {
    for (let stop = 0; stop < MOST_STOPS_BETWEEN_CARDS; stop++) {
      await page.keyboard.press(key);
      if (await cards.and(page.locator(':focus')).count()) return;
    }
  }

  await card(names[0]!).focus();
  for (const [key, ahead] of [
    ['Tab', names.slice(1)],
    ['Shift+Tab', names.toReversed().slice(1)],
  ] as const) {
    for (const name of ahead) {
      await card(name).waitFor();
      await toNextCard(key);
      await expect(card(name)).toBeFocused();
    }
  }

  await page.goto(`/messages/${jan.id}`);
  const tops = () =>
    page
      .getByTestId('message')
      .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().top));
  await page.getByTestId('message').last().hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(page.getByText('The very first message')).toBeInViewport({timeout: 150});
  }).toPass({intervals: [0], timeout: 30_000});
  const read = await tops();
  expect(read).toEqual(read.toSorted((a, b) => a - b));
});

test('a refused form scrolls to its first error', async ({world, openAs}) => {
  const page = await openAs(await world.approvedMember('Ola'), {path: '/profile/edit'});
  await page.getByRole('textbox', {name: 'First name'}).fill('');
  await page.getByRole('textbox', {name: 'Age to'}).fill('7');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({hasText: 'This cannot be empty.'})).toBeInViewport();
});

test('the whole page follows the colour scheme, even if it changes while the app is drawing', async ({
  visit,
}) => {
  const page = await visit({path: '/sign-in'});
  // Typing in every free moment keeps the field drawing between any two frames.
  await page.getByRole('textbox').evaluate(field => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      (field as HTMLInputElement).select();
      document.execCommand('insertText', false, String(performance.now()));
      port2.postMessage(null);
    };
    port2.postMessage(null);
  });

  const title = page.getByRole('heading', {level: 1});
  const light = await title.evaluate(heading => getComputedStyle(heading).color);
  for (let night = 0; night < 8; night++) {
    await page.emulateMedia({colorScheme: 'dark'});
    await expect(title).not.toHaveCSS('color', light);
    await page.emulateMedia({colorScheme: 'light'});
    await expect(title).toHaveCSS('color', light);
  }
});
