import {getNotificationSettings} from '#contract/notifications/endpoints';
import {expect, test} from './support/test.ts';

test('a member switches off one kind of notification, and it stays off', async ({
  world,
  openAs,
}) => {
  const ola = await world.approvedMember('Ola', {language: 'pl'});
  const page = await openAs(ola, {path: '/settings', locale: 'pl-PL'});
  const friends = page.getByRole('switch', {name: 'Zaproszenia do znajomych'});

  await expect(page.getByText('To urządzenie nie dostaje powiadomień')).toBeVisible();
  await friends.click();
  await expect
    .poll(() => ola.call(getNotificationSettings))
    .toMatchObject({friends: false, dates: true});

  await page.reload();
  await expect(friends).not.toBeChecked();
});
