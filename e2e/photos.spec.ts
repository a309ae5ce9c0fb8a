import type {Locator, Page} from '@playwright/test';
import type {World} from '../server/test/support/world.ts';
import {upload} from '../server/test/support/photos.ts';
import {button} from './support/screens.ts';
import {expect, test} from './support/test.ts';

const STEPS = 10;
const STEP_SECONDS = 1 / 60;

async function memberWithPhotos(world: World, count: number) {
  const jan = await world.account();
  const photoIds: string[] = [];
  while (photoIds.length < count) photoIds.push((await upload(jan)).id);
  await world.approve(await world.submit(jan, 'Jan', {photoIds}));
  return {id: jan.id, photoIds};
}

/** Touches carry their own times, as a real finger's do, since a swipe counts by its speed. */
async function touch(page: Page, fingersAt: (step: number) => number[], steps = STEPS) {
  const screen = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let step = 0; step <= steps + 1; step++) {
    const isLifted = step > steps;
    await screen.send('Input.dispatchTouchEvent', {
      type: isLifted ? 'touchEnd' : step ? 'touchMove' : 'touchStart',
      touchPoints: isLifted ? [] : fingersAt(step).map((x, id) => ({x, y: 250, id})),
      timestamp: start + step * STEP_SECONDS,
    });
  }
}

const swipe = (page: Page) => touch(page, step => [350 - step * 30]);

/** The finger comes to rest, trembling a little backwards, before it is lifted. */
function dragAndStop(page: Page, from: number, distance: number) {
  const back = (step: number) => -Math.sign(distance) * (step - STEPS) * 0.2;
  const moved = (step: number) =>
    step <= STEPS ? (distance * step) / STEPS : distance + back(step);
  return touch(page, step => [from + moved(step)], 3 * STEPS);
}

const zoomFrame = async (viewer: Locator) => (await viewer.getByTestId('zoom').boundingBox())!;
const scaleOf = async (viewer: Locator) =>
  (await zoomFrame(viewer)).width / viewer.page().viewportSize()!.width;

test('a profile opens from its card before it has loaded, and its photo zooms', async ({
  world,
  openAs,
}) => {
  const jan = await memberWithPhotos(world, 2);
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
  const scale = () => scaleOf(viewer);
  await viewer.getByRole('button', {name: 'Zoom in'}).click();
  await expect.poll(scale).toBeCloseTo(2.5);
  await viewer.getByRole('button', {name: 'Zoom out'}).click();
  await expect.poll(scale).toBe(1);

  await touch(page, step => [165 - step * 10, 225 + step * 10]);
  await expect(viewer.getByRole('button', {name: 'Zoom out'})).toBeVisible();
  expect(await scale()).toBeGreaterThan(1.5);
  const {x} = await zoomFrame(viewer);
  await swipe(page);
  await expect.poll(async () => (await zoomFrame(viewer)).x, 'a drag looks around').toBeLessThan(x);
  await expect(viewer.getByRole('img', {name: 'Photo 1 of 2'})).toBeVisible();

  await viewer.getByRole('button', {name: 'Zoom out'}).click();
  await expect.poll(scale).toBe(1);
  await swipe(page);
  await expect(viewer.getByRole('img', {name: 'Photo 2 of 2'})).toBeVisible();
});

test('a double tap zooms in on the tapped point, and another zooms out', async ({
  world,
  openAs,
}) => {
  const jan = await memberWithPhotos(world, 1);
  const page = await openAs(await world.approvedMember('Ola'), {
    path: `/members/${jan.id}`,
    hasTouch: true,
  });
  await page.clock.install();
  await button(page, 'Enlarge photo 1 of 1').click();
  const viewer = page.getByRole('dialog');
  await expect.poll(() => scaleOf(viewer)).toBe(1);
  // The clock stands still between the two taps, however busy the machine is.
  async function doubleTap(x: number) {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await page.touchscreen.tap(x, 400);
    await page.touchscreen.tap(x, 400);
    await page.clock.resume();
  }

  await doubleTap(100);
  await expect.poll(() => scaleOf(viewer)).toBeCloseTo(2.5);
  expect((await zoomFrame(viewer)).x + 100 * 2.5).toBeCloseTo(100, -1);

  await doubleTap(300);
  await expect.poll(() => scaleOf(viewer)).toBe(1);
  await expect(viewer.getByRole('button', {name: 'Zoom in'})).toBeVisible();
});

test('a drag that stops turns to the photo that is mostly in view', async ({world, openAs}) => {
  const jan = await memberWithPhotos(world, 3);
  const page = await openAs(await world.approvedMember('Ola'), {
    path: `/members/${jan.id}`,
    hasTouch: true,
  });
  const photo = (number: number) =>
    button(page, /^Enlarge photo/)
      .locator(`img[src*="${jan.photoIds[number - 1]}"]`)
      .last();
  async function expectShown(number: number) {
    await expect(button(page, `Enlarge photo ${number} of 3`)).toBeVisible();
    await expect(photo(number)).toBeInViewport({ratio: 0.99});
  }
  await expectShown(1);

  await dragAndStop(page, 350, -260);
  await expectShown(2);
  await dragAndStop(page, 350, -100);
  await expectShown(2);
  await dragAndStop(page, 40, 260);
  await expectShown(1);

  await button(page, 'Next photo').click();
  await expectShown(2);
  await expect(async () => {
    await button(page, 'Enlarge photo 2 of 3').click();
    await expect(page.getByRole('img', {name: 'Photo 2 of 3'})).toBeVisible({timeout: 2_000});
  }, 'the photo enlarges once it has come to rest').toPass();
  await expect(photo(2)).toBeInViewport({ratio: 0.99});
});
