import {screen, userEvent} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import {Alert} from 'react-native';
import {deleteMe, exportMe} from '#contract/account/endpoints';
import {getMe} from '#contract/account/me';
import {updateProfile} from '#contract/profile/endpoints';
import {serve} from '../../../test/support/api';
import {JAN_ID, meOf, ownProfileOf, sessionOf} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {adoptSession, session} from '../../services/session';

const alert = jest.spyOn(Alert, 'alert');
const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));

beforeEach(async () => {
  alert.mockClear();
  await renderApp({me: meOf(), path: 'settings/delete-account'});
});

test('deleting asks once, and an answer given after the account changed does nothing', async () => {
  const deletions = serve(deleteMe, undefined);
  await press('Delete account');
  await press('Delete account');
  expect(alert).toHaveBeenCalledTimes(1);

  await happen(() => adoptSession(sessionOf(JAN_ID)));
  const [, confirm] = alert.mock.lastCall?.[2] ?? [];
  expect(confirm?.text).toBe('Delete for good');
  await happen(() => confirm?.onPress?.());
  expect([deletions, session.get().userId]).toEqual([[], JAN_ID]);
});

test('a member who only needs a break can pause instead', async () => {
  const profile = ownProfileOf({paused: true});
  const changes = serve(updateProfile, profile);
  serve(getMe, meOf({profile}));
  await userEvent.press(await screen.findByRole('switch', {name: /^Pause my profile/}));
  await screen.findByRole('switch', {checked: true});
  expect(changes).toMatchObject([{body: {paused: true}}]);
});

test('an export that the phone cannot hand over says so', async () => {
  serve(exportMe, undefined);
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No space left on device'));
  await press('Download my data');
  expect(await screen.findByText(/^The file could not be saved/)).toBeOnTheScreen();
});
