import type {Page} from '@playwright/test';
import {getMe} from '#contract/account/me';
import {approveCase, claimCase} from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {itemOf, queueOf} from '../server/test/support/moderation.ts';
import {expect, expectAccessible, test} from './support/test.ts';

const WIDE = {viewport: {width: 1280, height: 800}, isMobile: false, hasTouch: false};
const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});
const decidable = (page: Page) =>
  expect(page.getByRole('button', {name: /^Approve/})).toBeEnabled();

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

  await decidable(page);
  const network = Promise.withResolvers<void>();
  await page.route('**/api/moderation/**', route => network.promise.then(() => route.continue()));
  await page.keyboard.press('a');
  await expect(heading(page, 'Jan')).toBeVisible();
  await expect(page.getByText('Before: I restore old chairs.')).toBeVisible();
  await expect(page.getByText('Now: I restore old clocks.')).toBeVisible();
  await expect(page.getByText('The date of birth has changed')).toBeVisible();
  expect((await ola.call(getMe)).profile?.reviewStatus).toBe('pending_review');
  await expect(page.getByRole('button', {name: 'Approve'})).toBeDisabled();
  network.resolve();
  await expect.poll(async () => (await ola.call(getMe)).profile?.reviewStatus).toBe('approved');
  await expectAccessible(page);

  await page.keyboard.press('2');
  await expect(heading(page, 'Reject photo')).toBeVisible();
  for (const key of ['a', '1', 'Control+Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('button', {name: 'Approve without 1 photo'})).toBeVisible();
  await expect(heading(page, 'Reject photo')).toBeHidden();
  await decidable(page);
  await page.keyboard.press('a');

  await expect(page.getByText('The profile seems to contain: a phone number.')).toBeVisible();
  await decidable(page);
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

  await expect(page.getByRole('button', {name: 'Zatwierdź'})).toBeEnabled();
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
  // Among the notes, and in the history.
  await expect(page.getByText('Ukryto profil')).toHaveCount(2);
  await page.getByRole('button', {name: 'Przywróć profil'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Przywróć profil'}).click();
  await expect(page.getByText('Przywrócono profil')).toBeVisible();
  await page.getByRole('button', {name: 'Cała historia'}).click();
  await expect(page.getByRole('heading', {name: 'Historia', level: 1})).toBeVisible();
});

test('on a phone, nothing is decided unseen, and a decision can be taken back', async ({
  world,
  openAs,
}) => {
  const moderator = await world.moderator();
  const [jan, ewa] = [await world.approvedMember('Jan'), await world.approvedMember('Ewa')];
  await ewa.call(reportMember, {body: {userId: jan.id, reason: 'underage'}});
  await jan.call(reportMember, {body: {userId: ewa.id, reason: 'fake'}});
  await world.member('Ola');
  const page = await openAs(moderator);
  const button = (name: string) => page.getByRole('button', {name, exact: true});
  const sheet = page.getByRole('dialog');

  await page.route('**/api/photos/**', route => route.abort());
  await page.getByTestId('queue-item').first().click();
  await expect(page.getByText('A photo did not load')).toBeVisible();
  await expect(button('No breach')).toBeDisabled();
  await page.unroute('**/api/photos/**');
  await button('Load again').click();
  await button('No breach').click();

  await expect(heading(page, 'Ewa')).toBeVisible();
  await button('Take down a photo').click();
  await sheet.getByRole('radio', {name: 'Photo 1'}).click();
  await sheet.getByRole('radio', {name: 'The photo shows someone else'}).click();
  await expectAccessible(page);
  await sheet.getByRole('button', {name: 'Take down a photo'}).click();
  await expect(heading(page, 'Ola')).toBeVisible();
  await expect(sheet).toBeHidden();

  // The answer is lost after the server has approved.
  await page.route('**/approve', route => route.fetch().then(() => route.abort()), {times: 1});
  await button('Approve').click();
  await expect(heading(page, 'Nothing is waiting')).toBeVisible();

  await page.getByRole('tab', {name: 'Audit log'}).click();
  await page.getByRole('radio', {name: 'Decided reports'}).click();
  await page.getByRole('button', {name: /^Jan: Under 18/}).click();
  await button('Reopen the report').click();
  await page.getByRole('tab', {name: 'Queue'}).click();
  await expect(page.getByTestId('queue-item')).toHaveText([/Jan/]);
  await expect(page.getByText('Decision not')).toBeHidden();

  await page.goto(`/moderation/members/${ewa.id}`);
  await expect(page.getByRole('button', {name: /^Fake profile/})).toContainText('Report upheld');
  await button('Restore photo 1').click();
  await sheet.getByRole('button', {name: 'Restore photo 1'}).click();
  await expect(page.getByText('Photo restored')).toBeVisible();
});
