import {button} from './support/screens.ts';
import {expect, expectAccessible, expectNothingClipped, test} from './support/test.ts';

test('an answer that crashes the app is not kept to crash it again', async ({world, openAs}) => {
  const page = await openAs(await world.approvedMember('Ola'), {path: '/me'});
  await expect(button(page, /^Ola/)).toBeVisible();
  await page.route('**/api/me', async route => {
    const me = (await (await route.fetch()).json()) as object;
    await route.fulfill({json: {...me, entitlement: null}});
  });
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);

  await page.unrouteAll({behavior: 'wait'});
  await button(page, 'Try again').click();
  await expect(button(page, /^Ola/)).toBeVisible();
});
