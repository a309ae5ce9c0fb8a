import {button} from './support/screens.ts';
import {expect, test} from './support/test.ts';

test("the browser's Back leaves the code screen, and then the screen before it", async ({
  visit,
}) => {
  const page = await visit();
  await button(page, 'Sign in').click();
  const address = page.getByRole('textbox', {name: /e-mail/i});
  await address.fill('ola@example.org');
  await address.press('Enter');
  await expect(page.getByRole('textbox', {name: /code/})).toBeVisible();

  await page.goBack();
  await expect(address).toHaveValue('ola@example.org');

  await page.goBack();
  await expect(address).toBeHidden();
  await page.goForward();
  await expect(address).toBeVisible();
});
