import Geolocation from '@react-native-community/geolocation';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {ActionSheetIOS} from 'react-native';
import {check} from 'react-native-permissions';
import {findCities} from '#contract/catalogue/endpoints';
import {commonErrors} from '#contract/common/errors';
import {countSearch, findFriends, search} from '#contract/discovery/endpoints';
import {
  changeSavedSearch,
  listNewcomers,
  listSavedSearches,
  saveSearch,
} from '#contract/discovery/savedSearches';
import {
  changeNotificationSettings,
  getNotificationSettings,
  NOTIFICATION_SWITCHES,
  type NotificationSettings,
} from '#contract/notifications/endpoints';
import {refuse, serve} from '../../../../test/support/api';
import {cardOf, meOf, ownProfileOf} from '../../../../test/support/fixtures';
import {happen, leaveAndReturn} from '../../../../test/support/phone';
import {renderApp} from '../../../../test/support/render';
import {criteria} from './criteria';

const saved = {id: 'one', name: 'Near me', filters: {}, city: null, alert: false};

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name}));

async function openSearch() {
  serve(search, {items: [], nextCursor: null});
  serve(countSearch, {count: 0, widen: null});
  await renderApp({path: 'search', me: meOf({profile: ownProfileOf({seekingGender: ['man']})})});
}

test('"Near me" comes back after location is allowed in the phone’s settings', async () => {
  jest.mocked(check).mockResolvedValueOnce('blocked');
  await openSearch();
  await press('Filters');
  await screen.findByText(/Location is turned off/);
  expect(screen.queryByRole('radio', {name: 'Near me'})).toBeNull();

  await press('Open phone settings');
  await leaveAndReturn();
  expect(screen.getByRole('radio', {name: 'Near me'})).toBeOnTheScreen();
});

test('a position that arrives late does not replace the place chosen since', async () => {
  await openSearch();
  await press('Filters');
  await press('Near me', 'radio');
  expect(screen.getByRole('radio', {name: 'Near me'})).toBeChecked();

  await press('Anywhere', 'radio');
  const [found] = jest.mocked(Geolocation.getCurrentPosition).mock.lastCall!;
  await happen(() => found({coords: {latitude: 54.4, longitude: 18.6}} as never));
  expect(screen.getByRole('radio', {name: 'Anywhere'})).toBeChecked();
});

test('a half-typed town outlives the filters’ sheet, which a turned tablet replaces', async () => {
  serve(findCities, {items: [], nextCursor: null});
  await openSearch();
  await press('Filters');
  await press('A town', 'radio');
  await userEvent.paste(screen.getByLabelText('Town'), 'Gda');
  await press('Close');
  await press(/^Filters/);
  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Gda');
});

test('a member who seeks one gender is offered no choice among genders', async () => {
  await openSearch();
  await press('Filters');
  await screen.findByText('Relationship goal');
  expect(screen.queryByText('Gender')).toBeNull();
});

test('a search that finds nobody is saved as it ran, named by its filters, with its alert on', async () => {
  const saves = serve(saveSearch, saved);
  await openSearch();
  await happen(() => criteria.actions.changed({ageMin: 50, ageMax: 40, hasPhotos: true}));
  await screen.findByText('Nobody matches');

  await press('Save search');
  await press('Save');
  await screen.findByText('Search saved.');
  expect(saves[0]?.body).toEqual({name: 'Has photos', alert: true, filters: {hasPhotos: true}});
});

test('an alert’s switch moves before the server answers, and goes back if it refuses', async () => {
  let answer = () => {};
  serve(listSavedSearches, {items: [saved], nextCursor: null});
  serve(
    changeSavedSearch,
    () => new Promise(resolve => (answer = () => resolve(refuse(commonErrors.rate_limited)))),
  );
  await renderApp({path: 'saved-searches'});

  await press(/Tell me about/, 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
  await happen(answer);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('renaming a search leaves alone its alert, which another device may have switched', async () => {
  serve(listSavedSearches, {items: [saved], nextCursor: null});
  const changes = serve(changeSavedSearch, {...saved, name: 'Close by', alert: true});
  await renderApp({path: 'saved-searches'});

  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementationOnce(({options}, choose) => choose(options.indexOf('Rename')));
  await press('Options: Near me');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Close by');
  await press('Save');

  await waitFor(() => expect(changes.map(({body}) => body)).toEqual([{name: 'Close by'}]));
});

test.each([
  ['knows of it', [{...saved, alert: true}], {name: 'Near me', filters: {}, alert: true}],
  ['does not', [], {name: 'No filters', filters: {}}],
])('saving a search again keeps its alert when this device %s', async (_, items, body) => {
  const saves = serve(saveSearch, saved);
  serve(listSavedSearches, {items, nextCursor: null});
  serve(search, {items: [cardOf()], nextCursor: null});
  await renderApp({path: 'search'});
  await screen.findByText('1 person');

  await press('Save search');
  await press('Save');
  await screen.findByText('Search saved.');
  expect(saves[0]?.body).toEqual(body);
});

test('an alert opens its search by name, with who is new first and marked, until it is changed', async () => {
  const igor = cardOf({userId: 'igor', displayName: 'Igor'});
  serve(listSavedSearches, {items: [saved], nextCursor: null});
  serve(search, {items: [cardOf(), igor], nextCursor: null});
  serve(listNewcomers, {items: [igor], nextCursor: null});
  await renderApp({path: 'search?saved=one'});

  await screen.findByText('Saved search: Near me');
  await screen.findByText('New');
  expect(screen.getByText('2 people')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Igor.*New/})).toBeOnTheScreen();

  await happen(() => criteria.actions.changed({verified: true}));
  await waitFor(() => expect(screen.queryByText(/^(New|Saved search: .*)$/)).toBeNull());
});

test('Find friends says when distance is the cause, and offers to change it', async () => {
  serve(findFriends, {items: [], nextCursor: null, fartherAway: 2});
  await renderApp({path: 'find-friends'});
  await screen.findByText(/2 people who are open to friendship live farther away/);
  await press('Change the distance');
  expect(await screen.findByRole('switch', {name: /Only people near me/})).toBeOnTheScreen();
});

test('an alert that Settings has silenced says so, and can be let through', async () => {
  const allOn = Object.fromEntries(
    NOTIFICATION_SWITCHES.map(name => [name, true]),
  ) as NotificationSettings;
  serve(listSavedSearches, {items: [{...saved, alert: true}], nextCursor: null});
  serve(getNotificationSettings, {...allOn, matches: false});
  const changes = serve(changeNotificationSettings, allOn);
  await renderApp({path: 'saved-searches'});
  await screen.findByText(/You will get no alerts/);

  serve(getNotificationSettings, allOn);
  await press('Switch them on');
  await waitFor(() => expect(screen.queryByText(/You will get no alerts/)).toBeNull());
  expect(changes.map(({body}) => body)).toEqual([{matches: true}]);
});
