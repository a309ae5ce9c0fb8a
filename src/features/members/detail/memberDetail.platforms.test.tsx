import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {commonErrors} from '#contract/common/errors';
import {getMember} from '#contract/members/endpoints';
import {getFavourite} from '#contract/favourites/endpoints';
import {getFriendship} from '#contract/friends/endpoints';
import {refuse, serve} from '../../../../test/support/api';
import {JAN_ID} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {serveSamples} from '../../../../test/support/sampleApi';
import {say} from '../../../services/i18n';

beforeEach(() => serveSamples());

test('a profile that fails to load says so to a screen reader', async () => {
  serve(getMember, refuse(commonErrors.internal));
  await renderApp({path: `members/${JAN_ID}`});
  await screen.findByText('This did not load');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    say(commonErrors.internal),
  );
});

test('a profile does not guess at a friendship or a favourite that failed to load', async () => {
  serve(getFriendship, refuse(commonErrors.internal));
  serve(getFavourite, refuse(commonErrors.internal));
  await renderApp({path: `members/${JAN_ID}`});
  await screen.findByRole('button', {name: /^Enlarge photo/});
  await waitFor(() => expect(screen.queryByRole('button', {name: /^Add to/})).toBeNull());
  expect(screen.getByRole('button', {name: 'Report or block'})).toBeOnTheScreen();
});

test('an enlarged photo zooms with a button as well as by pinching', async () => {
  await renderApp({path: `members/${JAN_ID}`});
  await userEvent.press(await screen.findByRole('button', {name: /^Enlarge photo/}));
  const pager = screen.getByRole('img', {name: /^Photo 1/}).parent!;
  await fireEvent(pager, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 800}},
  });
  await userEvent.press(screen.getByRole('button', {name: 'Zoom in'}));
  expect(screen.getByTestId('zoom')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Zoom out'})).toBeOnTheScreen();
});
