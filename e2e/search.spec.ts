import {listSavedSearches, saveSearch} from '#contract/discovery/savedSearches';
import type {World} from '../server/test/support/world.ts';
import {button, cardNames, GDANSK} from './support/screens.ts';
import {expect, expectAccessible, expectNothingClipped, test} from './support/test.ts';

async function olaAmongThree(world: World) {
  await world.approvedMember('Jan', {childrenWanted: 'yes'});
  await world.approvedMember('Marek', {
    cityId: GDANSK,
    goal: 'relationship',
    birthDate: '1970-01-01',
  });
  await world.approvedMember('Ewa', {values: ['love', 'fidelity', 'friendship']});
  return world.approvedMember('Ola');
}

test('filters narrow the results live, say what to widen, and can be saved five times', async ({
  world,
  openAs,
}) => {
  const ola = await olaAmongThree(world);
  const page = await openAs(ola, {path: '/search'});
  const choose = (name: string) => page.getByRole('checkbox', {name, exact: true}).click();
  await expect(page.getByText('3 people')).toBeVisible();

  await button(page, 'Filters').click();
  await expect(page.getByRole('checkbox', {name: 'Women'})).toBeChecked();
  await choose('Women');
  await expect(button(page, 'Show 2 people')).toBeVisible();
  await page.getByLabel('Age from').selectOption('50');
  await page.getByLabel('Age to').selectOption('40');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'The lowest age cannot be above the highest.',
  );
  await page.getByLabel('Age to').selectOption({label: 'Any'});
  await expect(button(page, 'Show 1 person')).toBeVisible();
  await page.getByRole('radio', {name: 'A town'}).click();
  await button(page, 'Views and life plans').click();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await button(page, 'Nobody matches').click();

  await expect(page.getByText('Without “Place” you would see 1 person.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove this filter').click();
  await expect.poll(() => cardNames(page)).toEqual(['Marek']);

  await button(page, 'Save search').click();
  await expect(page.getByLabel('Name')).toHaveValue('Age 50+, Men, Non-binary people');
  await page.getByLabel('Name').clear();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This cannot be empty.');
  await page.getByLabel('Name').fill('Over <b>50</b> {{name}}');
  await button(page, 'Save').click();
  await expect(page.getByText('Search saved.')).toBeVisible();
  await button(page, 'Remove filter: Age 50+').click();
  await expect(page.getByText('2 people')).toBeVisible();

  for (const name of 'ABCD')
    await ola.call(saveSearch, {body: {name, filters: {childrenWanted: ['yes']}}});
  await button(page, 'Save search').click();
  await page.getByLabel('Name').fill('Sixth');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/You can keep 5 saved searches/);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, 'Saved searches').click();
  await button(page, 'Options: Over <b>50</b> {{name}}').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', {exact: true}).fill('Over 50');
  await page.getByRole('dialog').getByRole('switch').click();
  await button(page, 'Save').click();
  await button(page, 'Options: A').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', {name: 'Delete “A”?'})
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(page.getByText('4 of 5 saved')).toBeVisible();
  await button(page, /^Over 50/).click();
  await expect.poll(() => cardNames(page)).toEqual(['Marek']);

  const {items} = await ola.call(listSavedSearches);
  expect(items.filter(({alert}) => alert)).toMatchObject([{name: 'Over 50'}]);
  await page.goto(`/search?saved=${items.find(({name}) => name === 'B')!.id}`);
  await expect.poll(() => cardNames(page), 'the link in an alert').toEqual(['Jan']);
});

test('"Near me" measures from the device; refused, it hides distance and uses the own town', async ({
  world,
  openAs,
}) => {
  const ola = await olaAmongThree(world);
  const geolocation = {latitude: 54.44187, longitude: 18.56003};
  const page = await openAs(ola, {path: '/search', geolocation, permissions: ['geolocation']});
  await button(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Near me'}).click();
  await expect(page.getByRole('slider', {name: 'Distance'})).toBeVisible();
  await button(page, 'Show 1 person').click();
  await expect.poll(() => cardNames(page)).toEqual(['Marek']);
  const stored = JSON.stringify(await page.context().storageState({indexedDB: true}));
  expect(stored).toContain('Ola');
  expect(stored + world.logs.join()).not.toMatch(/lat\W+54\.44/);

  await page.context().clearPermissions();
  await page.reload();
  await button(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Near me'}).click();
  await expect(page.getByText('Location is turned off for this app')).toBeVisible();
  await expect(page.getByLabel('Town', {exact: true})).toHaveValue('Kraków');
  await expect(page.getByRole('slider')).toHaveCount(0);
  await expect(button(page, 'Show 2 people')).toBeVisible();
});
