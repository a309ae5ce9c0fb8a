import {act, render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getMe, setLanguage, type Me} from '#contract/account/me';
import {setDeviceLanguage} from '#contract/auth/endpoints';
import {App} from '../../src/App';
import {chooseLanguage} from '../../src/services/i18n';
import {adoptSession} from '../../src/services/session';
import {serve} from './api';
import {meOf, sessionOf} from './fixtures';

interface AppOptions {
  /** Null is signed out. */
  me?: Me | null;
  /** Opens the app by this deep link, such as `members/123`. */
  path?: string;
}

/** Renders the whole app with its native twins. Give the answers that it needs with `serve` first. */
export async function renderApp({me = meOf(), path}: AppOptions = {}): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `datingservice://${path}` : null);
  serve(setLanguage, undefined);
  serve(setDeviceLanguage, undefined);
  if (me) {
    serve(getMe, me);
    chooseLanguage(me.language);
    await adoptSession(sessionOf(me.userId));
  }
  await render(<App />);
  await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
}
