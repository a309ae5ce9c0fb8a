import {screen, userEvent} from '@testing-library/react-native';
import {Alert, Linking, Platform} from 'react-native';
import {getMe, setLanguage} from '#contract/account/me';
import {
  authErrors,
  requestCode,
  setDeviceLanguage,
  signIn,
  signOut,
} from '#contract/auth/endpoints';
import {commonErrors} from '#contract/common/errors';
import {NO_RESPONSE, refuse, serve} from '../../../test/support/api';
import {meOf, OLA_ID, sessionOf} from '../../../test/support/fixtures';
import {happen, pressAndroidBack} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {reportServerAnswered} from '../../services/connectivity';
import {chooseLanguage, say} from '../../services/i18n';
import {signOutTokens} from '../../services/session';
import {tokenVault} from '../../services/tokens';

test('a deep link waits through sign-in, and the refresh token goes to the keychain', async () => {
  const codes = serve(requestCode, undefined);
  serve(signIn, ({body}) =>
    body?.code === '123456' ? sessionOf(OLA_ID) : refuse(authErrors.invalid_code),
  );
  serve(getMe, meOf());
  await renderApp({me: null, path: 'me'});
  const user = userEvent.setup();

  await user.press(await screen.findByRole('button', {name: 'Sign in'}));
  await user.press(await screen.findByRole('button', {name: 'Send code'}));
  await screen.findByText(/Enter an e-mail address/);
  expect(codes).toEqual([]);

  await user.paste(screen.getByLabelText('E-mail address'), 'ola@example.test');
  await user.press(screen.getByRole('button', {name: 'Send code'}));
  await user.paste(await screen.findByLabelText('Six-digit code'), '654321');
  await screen.findByText(say(authErrors.invalid_code));

  await user.paste(screen.getByLabelText('Six-digit code'), '123456');
  expect(await screen.findByRole('heading', {name: 'Me'})).toBeOnTheScreen();
  expect(await tokenVault.read()).toBe('refresh-1');
});

test('Enter pressed twice mails one code, and Back from the code keeps the address', async () => {
  let answer = () => {};
  const codes = serve(
    requestCode,
    () => new Promise(resolve => (answer = () => resolve(undefined))),
  );
  await renderApp({me: null, path: 'sign-in'});
  const address = await screen.findByLabelText('E-mail address');
  await userEvent.paste(address, 'ola@example.test');
  const pressEnter = () => happen(() => void address.props.onSubmitEditing());
  await pressEnter();
  await pressEnter();
  await happen(answer);
  await screen.findByLabelText('Six-digit code');
  expect(codes).toHaveLength(1);

  const goBack = () =>
    Platform.OS === 'android'
      ? pressAndroidBack()
      : userEvent.press(screen.getByRole('button', {name: 'Back'}));
  await goBack();
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ola@example.test');
  await goBack();
  expect(await screen.findByRole('button', {name: 'Create account'})).toBeOnTheScreen();
});

test('signing out offline empties the keychain at once, and tells the server later', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, [, confirm] = []) => confirm?.onPress?.());
  await renderApp({path: 'settings'});
  serve(signOut, NO_RESPONSE);
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  await screen.findByRole('button', {name: 'Create account'});
  await screen.findByText('Offline');
  expect(await tokenVault.read()).toBeUndefined();

  const endings = serve(signOut, undefined);
  await happen(() => reportServerAnswered(true));
  expect(endings.map(({body}) => body)).toEqual([{signOutToken: sessionOf(OLA_ID).signOutToken}]);
  expect(signOutTokens.get()).toEqual({current: null, owed: []});
});

test('a mistyped domain gets a hint, and the code screen is back after a restart', async () => {
  const codes = serve(requestCode, undefined);
  await renderApp({me: null, path: 'join'});
  await userEvent.paste(await screen.findByLabelText('E-mail address'), 'Ola <ola@gmial.com>');
  await userEvent.press(screen.getByRole('button', {name: 'Did you mean ola@gmail.com?'}));
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
  await screen.findByLabelText('Six-digit code');

  await screen.unmount();
  await renderApp({me: null});
  expect(await screen.findByText(/newest message to ola@gmail.com/)).toBeOnTheScreen();
  expect(codes.map(({body}) => body)).toEqual([{email: 'ola@gmail.com'}]);
});

const LINK = {email: 'ola+1@example.test', code: 'a1'.repeat(20)};
const LINK_QUERY = `email=${encodeURIComponent(LINK.email)}&code=${LINK.code}`;

test('a mailed link signs in, but only after a press', async () => {
  const attempts = serve(signIn, sessionOf(OLA_ID));
  serve(getMe, meOf());
  await renderApp({me: null, path: `sign-in?${LINK_QUERY}`});
  const proceed = await screen.findByRole('button', {name: 'Continue'});
  expect(attempts).toEqual([]);
  await userEvent.press(proceed);
  await screen.findByRole('tab', {name: /^Me\b/});
  expect(attempts).toMatchObject([{body: LINK}]);
});

test('refused a code, she is sent to the link, which the open app takes', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  serve(requestCode, refuse(commonErrors.rate_limited));
  const attempts = serve(signIn, sessionOf(OLA_ID));
  serve(getMe, meOf());
  await renderApp({me: null, path: 'sign-in'});
  await userEvent.paste(await screen.findByLabelText('E-mail address'), LINK.email);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
  await screen.findByText(/Too many attempts.*link in our newest message/);

  const url = `datingservice://sign-in?${LINK_QUERY}`;
  await happen(() => listen.mock.calls.forEach(([, listener]) => listener({url})));
  await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));
  await screen.findByRole('tab', {name: /^Me\b/});
  expect(attempts).toMatchObject([{body: LINK}]);
});

test('a link that someone else asked for cannot move her account', async () => {
  await renderApp({path: `settings/email?${LINK_QUERY}`});
  await screen.findByText(/was not started on this device/);
  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

test('signing in on an English device leaves her mail Polish, and choosing a language changes it', async () => {
  serve(signIn, sessionOf(OLA_ID));
  serve(getMe, meOf({language: 'pl'}));
  await renderApp({me: null, path: `sign-in?${LINK_QUERY}`});
  const [ofDevice, ofAccount] = [
    serve(setDeviceLanguage, undefined),
    serve(setLanguage, undefined),
  ];
  await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));
  await screen.findByRole('tab', {name: /^Me\b/});
  expect(ofDevice).toMatchObject([{body: {language: 'en'}}]);
  expect(ofAccount).toEqual([]);

  await happen(() => chooseLanguage('pl'));
  expect(ofAccount).toMatchObject([{body: {language: 'pl'}}]);
});
