import type {Page} from '@playwright/test';
import {upload} from '../server/test/support/photos.ts';
import {button} from './support/screens.ts';
import {expect, expectAccessible, test} from './support/test.ts';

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
  await button(page, 'Save').focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus'), 'kept in the sheet').toHaveCount(1);
  await page.getByRole('switch').press('Space');
  expect(await tabThrough(page, 1)).toEqual(['Decrease: Distance']);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Anywhere')).toBeFocused();
  await expect(page.locator('body')).not.toHaveAttribute('data-moved');
});

test('a refused form scrolls to its first error', async ({world, openAs}) => {
  const page = await openAs(await world.approvedMember('Ola'), {path: '/profile/edit'});
  await page.getByRole('textbox', {name: 'First name'}).fill('');
  await page.getByRole('textbox', {name: 'Age to'}).fill('7');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({hasText: 'This cannot be empty.'})).toBeInViewport();
});

test('a profile opens from its card before it has loaded, and its photo zooms', async ({
  world,
  openAs,
}) => {
  const jan = await world.account();
  const photoIds = [(await upload(jan)).id, (await upload(jan)).id];
  await world.approve(await world.submit(jan, 'Jan', {photoIds}));
  const page = await openAs(await world.approvedMember('Ola'), {hasTouch: true});
  const network = Promise.withResolvers<void>();
  await page.route(`**/api/members/${jan.id}`, route =>
    network.promise.then(() => route.continue()),
  );

  await page.getByTestId('member-card').click();
  await expect(page.getByRole('heading', {level: 1, name: /^Jan/})).toBeVisible();
  await expect(button(page, 'Enlarge photo 1 of 1')).toBeVisible();
  network.resolve();
  await button(page, 'Enlarge photo 1 of 2').click();

  const viewer = page.getByRole('dialog');
  const frame = async () => (await viewer.getByTestId('zoom').boundingBox())!;
  const scale = async () => (await frame()).width / page.viewportSize()!.width;
  const screen = await page.context().newCDPSession(page);
  async function touch(fingersAt: (step: number) => number[]) {
    // Timed as a real finger is, since a swipe counts by its speed.
    const start = Date.now() / 1000;
    const timeAt = (step: number) => start + step / 60;
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingersAt(step).map((x, id) => ({x, y: 400, id}));
      await screen.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
        timestamp: timeAt(step),
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timeAt(11),
    });
  }

  await viewer.getByRole('button', {name: 'Zoom in'}).click();
  await expect.poll(scale).toBeCloseTo(2.5);
  await viewer.getByRole('button', {name: 'Zoom out'}).click();
  await expect.poll(scale).toBe(1);

  await touch(step => [165 - step * 10, 225 + step * 10]);
  await expect(viewer.getByRole('button', {name: 'Zoom out'})).toBeVisible();
  expect(await scale()).toBeGreaterThan(1.5);
  const {x} = await frame();
  await touch(step => [350 - step * 30]);
  await expect.poll(async () => (await frame()).x, 'a drag looks around').toBeLessThan(x);
  await expect(viewer.getByRole('img', {name: 'Photo 1 of 2'})).toBeVisible();

  await viewer.getByRole('button', {name: 'Zoom out'}).click();
  await expect.poll(scale).toBe(1);
  await touch(step => [350 - step * 30]);
  await expect(viewer.getByRole('img', {name: 'Photo 2 of 2'})).toBeVisible();
});
