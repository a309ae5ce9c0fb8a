import {screen, userEvent} from '@testing-library/react-native';
import {getMe} from '#contract/account/me';
import {authErrors, requestCode, signIn} from '#contract/auth/endpoints';
import {refuse, serve} from '../../../test/support/api';
import {meOf, OLA_ID, sessionOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';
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
  await user.press(screen.getByRole('button', {name: 'Continue'}));
  await screen.findByText(authErrors.invalid_code.en);

  await user.paste(screen.getByLabelText('Six-digit code'), '123456');
  await user.press(screen.getByRole('button', {name: 'Continue'}));
  expect(await screen.findByRole('heading', {name: 'Me'})).toBeOnTheScreen();
  expect(await tokenVault.read()).toBe('refresh-1');
});
