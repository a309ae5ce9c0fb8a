import {getApps} from '@react-native-firebase/app';
import * as firebase from '@react-native-firebase/messaging';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  checkNotifications,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import {
  changeNotificationSettings,
  getNotificationSettings,
  getWaitingNews,
  markNewsSeen,
  registerDevice,
} from '#contract/notifications/endpoints';
import {commonErrors} from '#contract/common/errors';
import {refuse, serve} from '../../../test/support/api';
import {JAN_ID, OLA_ID} from '../../../test/support/fixtures';
import {happen, leaveAndReturn} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {serveSamples} from '../../../test/support/sampleApi';
import {call} from '../../services/http';
import {say} from '../../services/i18n';
import {endSession} from '../../services/session';
import {getPushAddress, startPush} from '../../services/push';

const pushOf = (body: string, link: string, userId = OLA_ID) =>
  ({notification: {body}, data: {link, userId}}) as unknown as firebase.RemoteMessage;

function systemSays(status: PermissionStatus) {
  jest.mocked(checkNotifications).mockResolvedValue({status, settings: {}});
}

function emit(subscribe: unknown, value: unknown) {
  return happen(() => (subscribe as jest.Mock).mock.lastCall[1](value));
}

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getApps).mockReturnValue([{}] as ReturnType<typeof getApps>);
  serveSamples();
  startPush();
});

test("without Firebase's files the app runs, never asks, and says so in Settings", async () => {
  jest.mocked(getApps).mockReturnValue([]);
  startPush();
  await renderApp({path: 'settings'});

  await screen.findByText(/This device gets no notifications/);
  expect(checkNotifications).not.toHaveBeenCalled();
});

test('it asks once, in Messages; a refusal is explained, and a change of mind is noticed', async () => {
  systemSays('denied');
  jest.mocked(requestNotifications).mockResolvedValue({status: 'blocked', settings: {}});
  const registrations = serve(registerDevice, undefined);
  await renderApp({path: 'me'});
  await screen.findByRole('heading', {name: 'Me'});
  expect(screen.queryByText('Shall we let you know?')).toBeNull();

  await press(/^Messages/, 'tab');
  expect(requestNotifications).not.toHaveBeenCalled();
  await press('Turn on notifications');
  await leaveAndReturn();
  expect(screen.queryByText('Shall we let you know?')).toBeNull();
  expect(firebase.getToken).not.toHaveBeenCalled();

  await press(/^Me\b/, 'tab');
  await press(/Settings/);
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  systemSays('granted');
  await leaveAndReturn();
  expect(screen.queryByText(/switched off/)).toBeNull();
  await emit(firebase.onTokenRefresh, 'token-2');
  expect(registrations.map(({body}) => body)).toEqual(
    ['token-1', 'token-2'].map(pushToken => ({
      pushToken,
      installationId: 'installation-1',
      platform: 'ios',
    })),
  );
});

test('a push opens its screen, and is not shown over that screen or to another account', async () => {
  systemSays('granted');
  jest
    .mocked(firebase.getInitialNotification)
    .mockResolvedValueOnce(pushOf('New message', `/messages/${JAN_ID}`));
  await renderApp();
  await screen.findByRole('button', {name: 'Send'});

  await emit(firebase.onMessage, pushOf('From this conversation', `/messages/${JAN_ID}`));
  await emit(firebase.onMessage, pushOf('For another account', '/friends', JAN_ID));
  await emit(firebase.onNotificationOpenedApp, pushOf('For another account', '/friends', JAN_ID));
  await emit(firebase.onNotificationOpenedApp, pushOf('From a newer server', '/no-such-screen'));
  expect(screen.queryByRole('button', {name: 'Dismiss the notification'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Send'})).toBeOnTheScreen();

  await emit(firebase.onMessage, pushOf('A friend request', '/friends'));
  await press('A friend request');
  await screen.findByRole('heading', {name: 'Friends'});

  await emit(firebase.onNotificationOpenedApp, pushOf('Approved', '/me'));
  await screen.findByRole('heading', {name: 'Me'});
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

test('signing out deletes the token, and a failure to is made up for at the next start', async () => {
  await getPushAddress();
  jest.mocked(firebase.deleteToken).mockRejectedValueOnce(new Error('offline'));
  await renderApp({path: 'me'});
  await happen(() => endSession('signed_out'));
  expect(firebase.deleteToken).toHaveBeenCalledTimes(1);

  for (let start = 0; start < 2; start++) {
    await screen.unmount();
    await renderApp({me: null});
    await happen();
    expect(firebase.deleteToken).toHaveBeenCalledTimes(2);
  }
});

test('a switch changes its own kind only, and goes back when the server refuses', async () => {
  const changes = serve(changeNotificationSettings, refuse(commonErrors.rate_limited));
  await renderApp({path: 'settings'});

  await press('Friend requests', 'switch');
  await screen.findByText(say(commonErrors.rate_limited));
  expect(changes.map(({body}) => body)).toEqual([{friends: false}]);
  expect(screen.getByRole('switch', {name: 'Friend requests'})).toBeChecked();

  serveSamples();
  const {data: settings} = await call(getNotificationSettings);
  serve(getNotificationSettings, {...settings!, friends: false});
  await press('Friend requests', 'switch');
  expect(screen.getByRole('switch', {name: 'Friend requests'})).not.toBeChecked();
});

test('news is kept out of the next mail once its screen has been opened', async () => {
  systemSays('granted');
  serve(getWaitingNews, {links: ['/dates/first', '/friends', '/me']});
  const seen = serve(markNewsSeen, undefined);
  await renderApp({path: 'search'});
  const dates = await screen.findByRole('tab', {name: /^Dates/});
  expect(seen).toEqual([]);

  await userEvent.press(dates);
  await waitFor(() => expect(seen[0]?.body).toEqual({links: ['/dates/first']}));
});
