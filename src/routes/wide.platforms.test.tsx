import {act, screen, userEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {JAN_ID} from '../../test/support/fixtures';
import {renderApp} from '../../test/support/render';
import {serveSamples} from '../../test/support/sampleApi';

const original = Dimensions.get('window');
const turnTo = (width: number, height: number, fontScale = 1) =>
  act(() => Dimensions.set({window: {width, height, fontScale, scale: 2}}));
const inbox = () => screen.queryByRole('heading', {name: 'Messages'});

beforeEach(() => void serveSamples());
afterEach(() => act(() => Dimensions.set({window: original})));

test('a tablet shows the rail and the inbox beside a conversation, until the window is split', async () => {
  await turnTo(1180, 820);
  await renderApp({path: `messages/${JAN_ID}`});
  expect(await screen.findByRole('heading', {name: 'Messages'})).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: /^Messages/})).toBeSelected();

  await turnTo(400, 820);
  expect(inbox()).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();

  await turnTo(820, 1180);
  await userEvent.press(screen.getByRole('tab', {name: 'Search'}));
  expect(await screen.findByRole('heading', {name: 'Filters'})).toBeOnTheScreen();
  expect(inbox()).toBeNull();
});

test('with very large text a tablet keeps to one pane', async () => {
  await turnTo(820, 1180, 2);
  await renderApp({path: 'search'});
  expect(await screen.findByRole('button', {name: /^Filters/})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Filters'})).toBeNull();
});
