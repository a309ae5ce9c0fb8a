import {upload} from '../server/test/support/photos.ts';
import {button} from './support/screens.ts';
import {expect, expectAccessible, test} from './support/test.ts';

test('a page whose code did not arrive explains itself and can be loaded', async ({visit}) => {
  const page = await visit({path: '/legal/terms'});
  await page.route('**/assets/SignInPage-*', route => route.fulfill({status: 404}));
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Trying again will reload the app.')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('textbox', {name: 'E-mail address'})).toBeVisible();
});

test('a photo that did not arrive loads when the connection returns', async ({world, openAs}) => {
  const ola = await world.account();
  await world.approve(await world.submit(ola, 'Ola', {photoIds: [(await upload(ola)).id]}));
  const page = await openAs(ola, {path: '/me'});
  await page.route('**/api/photos/**', route => route.abort());
  const failed = page.waitForEvent('requestfailed', request => request.url().includes('/card'));
  await button(page, /^Ola/).click();
  await failed;
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', {exact: true})).toBeVisible();

  await page.unrouteAll();
  await page.context().setOffline(false);
  const photo = page.getByRole('img', {name: /^Photo 1/}).locator('img[src*="/card"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a photo that the server cannot send gives way to a smaller one, and then to its blur', async ({
  world,
  openAs,
}) => {
  const jan = await world.account();
  await world.approve(await world.submit(jan, 'Jan', {photoIds: [(await upload(jan)).id]}));
  const page = await openAs(await world.approvedMember('Ola'), {path: '/me'});
  await expect(button(page, /^Ola/)).toBeVisible();
  const drawn = () =>
    button(page, /^Enlarge photo 1/)
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) =>
        images.map(({src, naturalWidth}) => (naturalWidth ? src : 'broken')),
      );

  for (const [failing, left] of [
    [/\/full\?/, /\/card\?/],
    [/\/(full|card)\?/, /^(blob|data):/],
  ] as const) {
    await page.route(failing, route => route.fulfill({status: 500}));
    await page.goto(`/members/${jan.id}`);
    await expect.poll(drawn).toEqual([expect.stringMatching(left)]);
  }
});
