import type {Page} from '@playwright/test';
import {expect, test} from './support/test.ts';
import {button} from './support/screens.ts';

/** The next such write reaches the server, and its answer does not come back. */
async function loseAnswer(page: Page, method: string, url: RegExp) {
  let lost = false;
  await page.route(url, async route => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test('an approval, a change of address and a deletion say what happened, though their answers are lost', async ({
  world,
  openAs,
}) => {
  const ola = await world.member('Ola');
  const desk = await openAs(await world.moderator());
  await loseAnswer(desk, 'POST', /\/approve$/);
  await desk.getByTestId('queue-item').filter({hasText: 'Ola'}).click();
  const repeat = desk.waitForResponse(/\/approve$/);
  await button(desk, 'Approve').click();
  expect((await repeat).status()).toBe(204);

  const page = await openAs(ola, {path: '/settings'});
  // Otherwise the socket would bring the news.
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.reload();
  await loseAnswer(page, 'PUT', /api\/me\/email$/);
  await page.getByRole('button', {name: /E-mail address/}).click();
  await page.getByRole('textbox').fill('new@example.test');
  await page.getByRole('textbox').press('Enter');
  const mail = () => world.mails.find(({to}) => to === 'new@example.test');
  await expect.poll(mail).toBeDefined();
  await page.getByLabel(/code/i).fill(/\b\d{6}\b/.exec(mail()!.text)![0]);
  await expect(page.getByRole('button', {name: /new@example.test/})).toBeVisible();

  await loseAnswer(page, 'DELETE', /api\/me$/);
  await page.goto('/settings/delete-account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
});

test('a deletion during which the app was closed is found out at the next start', async ({
  world,
  openAs,
}) => {
  const page = await openAs(await world.member('Ola'), {path: '/settings/delete-account'});
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.reload();
  const deleted = Promise.withResolvers<unknown>();
  await page.route(/api\/me$/, route =>
    route.request().method() === 'DELETE' ? deleted.resolve(route.fetch()) : route.fallback(),
  );
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await deleted.promise;

  await page.reload();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
});
