import type {Page} from '@playwright/test';
import {getMe} from '#contract/account/me';
import {approveCase, claimCase} from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import {reportWithoutAccount} from '#contract/reports/endpoints';
import {itemOf, queueOf} from '../server/test/support/moderation.ts';
import {expect, expectAccessible, test} from './support/test.ts';

const WIDE = {viewport: {width: 1280, height: 800}, isMobile: false, hasTouch: false};
const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

test('a moderator works through the queue by keyboard, with no wait between items', async ({
  world,
  openAs,
}) => {
  const [moderator, colleague] = [await world.moderator(), await world.moderator(2)];
  const ola = await world.member('Ola');
  const taken = await world.member('Zofia');
  const jan = await world.approvedMember('Jan', {bio: 'I restore old chairs.'});
  const photoIds = [(await jan.call(getMe)).profile!.photos[0]!.id, await world.photoRow(jan.id)];
  await jan.call(updateProfile, {
    body: {bio: 'I restore old clocks.', birthDate: '1990-01-01', photoIds},
  });
  const ewa = await world.member('Ewa', {bio: 'Call 600 100 200'});
  await colleague.call(claimCase, {params: await itemOf(world, 'profile', taken)});
  const preloaded = (await itemOf(world, 'profile', jan)).id;

  const page = await openAs(moderator, WIDE);
  await expect(page.getByText(/^4 waiting · oldest/)).toBeVisible();
  await expect(page.getByText('With another moderator')).toBeVisible();
  await page.keyboard.press('j');
  await expect(heading(page, 'Ola')).toBeVisible();
  await page.waitForFunction(
    id => performance.getEntries().some(({name}) => name.endsWith(id)),
    preloaded,
  );

  const network = Promise.withResolvers<void>();
  await page.route('**/api/moderation/**', route => network.promise.then(() => route.continue()));
  await page.keyboard.press('a');
  await expect(heading(page, 'Jan')).toBeVisible();
  await expect(page.getByText('Before: I restore old chairs.')).toBeVisible();
  await expect(page.getByText('Now: I restore old clocks.')).toBeVisible();
  await expect(page.getByText('The date of birth has changed')).toBeVisible();
  expect((await ola.call(getMe)).profile?.reviewStatus).toBe('pending_review');
  network.resolve();
  await expect.poll(async () => (await ola.call(getMe)).profile?.reviewStatus).toBe('approved');
  await expectAccessible(page);

  await page.keyboard.press('2');
  await expect(heading(page, 'Reject photo')).toBeVisible();
  for (const key of ['a', '1', 'Control+Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('button', {name: 'Approve without 1 photo'})).toBeVisible();
  await expect(heading(page, 'Reject photo')).toBeHidden();
  // Straight after the last approval, the key would count as a double tap.
  await page.clock.setSystemTime(Date.now() + 1_000);
  await page.keyboard.press('a');

  await expect(page.getByText('The profile seems to contain: a phone number.')).toBeVisible();
  await page.keyboard.press('r');
  await expect(heading(page, 'Reject: Ewa')).toBeVisible();
  await page.keyboard.press('5');
  await page.getByRole('textbox', {name: 'Words for the member'}).pressSequentially('as 1 said');
  await page.keyboard.press('Control+Enter');

  await expect.poll(() => queueOf(moderator)).toEqual(['profile Zofia']);
  expect((await jan.call(getMe)).profile?.photos[1]?.rejectReason).toBe('no_clear_face');
  expect((await ewa.call(getMe)).profile?.rejectReason).toBe('contact_details');

  await page.getByTestId('queue-item').filter({hasText: 'Zofia'}).click();
  await expect(page.getByText('Another moderator is working on this item.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Approve'})).toBeDisabled();
  await page.getByRole('tab', {name: 'Audit log'}).click();
  await expect(page.getByText('Profile rejected: Ewa')).toBeVisible();
  await expectAccessible(page);
});

test('on a phone, a decision that came too late is reported, and members can be looked up', async ({
  world,
  openAs,
}) => {
  const moderator = await world.moderator();
  const ola = await world.member('Ola');
  await world.approvedMember('Łukasz');
  await world.stranger.call(reportWithoutAccount, {
    body: {
      reason: 'fake',
      location: 'Łukasz, Kraków',
      explanation: 'Używa moich zdjęć.',
      name: 'Adam Nowak',
      email: 'adam@example.test',
      goodFaith: true,
    },
  });

  const page = await openAs(moderator, {locale: 'pl-PL', colorScheme: 'dark'});
  await expect(page.getByTestId('queue-item')).toHaveCount(2);
  await page.getByTestId('queue-item').first().click();
  await expect(heading(page, 'Ola')).toBeVisible();

  await moderator.call(approveCase, {params: await itemOf(world, 'profile', ola)});
  await page.getByRole('button', {name: 'Zatwierdź'}).click();
  await expect(
    page.getByRole('alert').filter({hasText: 'Nie zapisano decyzji: Ola'}),
  ).toBeVisible();

  await expect(page.getByRole('button', {name: 'Ukryj profil'})).toBeDisabled();
  await page.getByRole('textbox', {name: 'Znajdź użytkownika'}).fill('łuk');
  await page.getByRole('button', {name: /^Łukasz/}).click();
  await page.getByRole('button', {name: 'Ukryj profil'}).click();
  await page.getByRole('radio', {name: 'Zdjęcie przedstawia kogoś innego'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Ukryj profil'}).click();
  await expect(heading(page, 'Nic nie czeka')).toBeVisible();

  await page.getByRole('tab', {name: 'Użytkownicy'}).click();
  await page.getByRole('textbox', {name: 'Znajdź użytkownika'}).fill('Łukasz');
  await page.getByRole('button', {name: /^Łukasz/}).click();
  await expect(page.getByText('Ukryto profil')).toBeVisible();
  await page.getByRole('button', {name: 'Przywróć profil'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Przywróć profil'}).click();
  await expect(page.getByText('Przywrócono profil')).toBeVisible();
  await page.getByRole('button', {name: 'Cała historia'}).click();
  await expect(page.getByRole('heading', {name: 'Historia', level: 1})).toBeVisible();
});
