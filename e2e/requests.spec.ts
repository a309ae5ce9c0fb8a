import {changeRequestSettings} from '#contract/requests/endpoints';
import {say} from '../server/test/support/chat.ts';
import {button} from './support/screens.ts';
import {expect, expectAccessible, test} from './support/test.ts';

test('a rude request is questioned, folded and declined, and a kind one is accepted', async ({
  world,
  openAs,
}) => {
  const [ola, jan, adam] = [
    await world.approvedMember('Ola'),
    await world.approvedMember('Jan'),
    await world.approvedMember('Adam'),
  ];
  const [hers, his] = await Promise.all([
    openAs(ola, {path: '/messages'}),
    openAs(jan, {path: `/messages/${ola.id}`}),
  ]);
  await his.getByRole('textbox', {name: 'Write a message'}).fill('Send nudes');
  await button(his, 'Send').click();
  await button(his, 'Send anyway').click();
  await expect(his.getByText(/You can write 2 more messages/)).toBeVisible();

  await say(adam, ola, 'You chose kindness too. Who taught you it?');
  await expect(hers.getByRole('heading', {name: 'Requests · 2'})).toBeVisible();
  await expect(hers.getByText('Send nudes')).toBeHidden();
  await expectAccessible(hers);
  await button(hers, 'See all requests').click();
  await button(hers, 'Show').click();
  const rude = hers.getByTestId('request').filter({hasText: 'Send nudes'});
  await rude.getByRole('button', {name: 'No, thank you'}).click();
  await expect(rude).toBeHidden();
  await button(hers, 'Back').click();
  await button(hers, 'Accept').click();
  await expect(button(hers, /^Adam .*Your turn/)).toBeVisible();

  await adam.call(changeRequestSettings, {body: {firstContact: 'matches_only'}});
  await his.goto(`/messages/${adam.id}`);
  await expect(his.getByText(/only from matches/)).toBeVisible();
  await expect(his.getByRole('textbox')).toBeHidden();
});
