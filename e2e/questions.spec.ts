import {setAnswer} from '#contract/questions/endpoints';
import {expect, test} from './support/test.ts';

test('two members compare their answers, then answer a question for two', async ({
  world,
  openAs,
}) => {
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  await jan.call(setAnswer, {
    params: {questionId: 'sharedMoney'},
    body: {answer: 'partly', accepted: [], importance: 2},
  });
  const hers = await openAs(ola, {path: `/members/${jan.id}`});
  const press = (name: string | RegExp, page = hers) => page.getByRole('button', {name}).click();

  await press(/Jan has answered 1 question/);
  await press(/Jan has answered 1 question/);
  await hers.getByRole('radio', {name: 'All of it shared'}).click();
  await press('Save');
  await press('Done');
  await expect(hers.getByText('Shared, with some of our own')).toBeVisible();
  await press(/^Ask: How was money handled/);
  await expect(hers.getByRole('textbox')).toHaveValue(/^How was money handled/);

  await hers.getByRole('textbox').clear();
  await press('A question for two');
  await press('What always makes you laugh?');
  await hers.getByRole('textbox', {name: 'Your answer'}).fill('Penguins');
  await press('Send my answer');
  await expect(hers.getByText('Your answer stays hidden')).toBeVisible();

  const his = await openAs(jan, {path: '/messages'});
  await his.getByText('A question for two: What always makes you laugh?', {exact: true}).click();
  await expect(his.getByText('An answer is waiting')).toBeVisible();
  await expect(his.getByText('Penguins')).toHaveCount(0);
  await his.getByRole('button', {name: 'Answer', exact: true}).click();
  await his.getByRole('textbox', {name: 'Your answer'}).fill('My niece');
  await press('Send my answer', his);
  for (const page of [his, hers]) {
    await expect(page.getByText('You have both answered.', {exact: true})).toBeVisible();
    await expect(page.getByTestId('message')).toHaveText(['Penguins', 'My niece']);
  }
});
