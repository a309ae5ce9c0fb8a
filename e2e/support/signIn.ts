import {expect, type Page} from '@playwright/test';
import type {World} from '../../server/test/support/world.ts';

const STORED_SESSION = /userId\W+[\da-f-]{36}\W+suspended/;

/** Goes from Welcome to whatever follows sign-in, in either language. */
export async function signIn(page: Page, world: World, email: string): Promise<void> {
  const mailed = () => world.mails.filter(mail => mail.to === email);
  const earlier = mailed().length;
  await page.getByRole('button', {name: /^(Sign in|Zaloguj się)$/}).click();
  const address = page.getByRole('textbox', {name: /e-mail/i});
  await address.fill(email);
  await address.press('Enter');
  await expect.poll(() => mailed().length, {intervals: [20]}).toBeGreaterThan(earlier);

  const code = page.getByRole('textbox', {name: /code|kod/});
  await code.fill(/\b\d{6}\b/.exec(mailed().at(-1)!.text)![0]);
  await expect(code).toBeHidden();

  // The app stores its state a moment later, and a reload before that would find it signed out.
  const stored = async () => JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(stored, {intervals: [20], timeout: 10_000}).toMatch(STORED_SESSION);
}
