import {makeIntroductions} from '../server/src/features/introductions/index.ts';
import {button} from './support/screens.ts';
import {expect, expectAccessible, expectNothingClipped, test} from './support/test.ts';

test('a newcomer is introduced at once, and her pass changes nothing for him', async ({
  world,
  openAs,
}) => {
  const jan = await world.approvedMember('Jan', {seekingGender: ['woman'], language: 'pl'});
  await makeIntroductions.run(world.deps, {});
  const his = await openAs(jan, {locale: 'pl-PL', colorScheme: 'dark'});

  const hers = await openAs(await world.approvedMember('Ola'));
  await expect(hers.getByTestId('member-card')).toContainText(['Introduced today']);
  await expect(hers.getByTestId('member-card')).toHaveCount(1);
  await expect(hers.getByText('You are both hoping for marriage.')).toBeVisible();
  await expect(his.getByText('Dziś przedstawiamy')).toBeVisible();
  await expectAccessible(his);
  await expectNothingClipped(his);

  await button(hers, 'Not for me').click();
  await expect(hers.getByText('Introduced today')).toBeHidden();
  await his.reload();
  await expect(his.getByText('Dziś przedstawiamy')).toBeVisible();
});
