import {act, fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {Linking, Platform} from 'react-native';
import {REHYDRATE} from 'redux-persist';
import {getMe} from '#contract/account/me';
import {getHealth} from '#contract/system/endpoints';
import {APP_STORE_HEADER, APP_VERSION_HEADER, RELEASE} from '#contract/system/release';
import {JAN_ID} from '../../../test/support/fixtures';
import {serve} from '../../../test/support/api';
import {leaveAndReturn} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {serveSamples} from '../../../test/support/sampleApi';
import {call} from '../../services/http';
import {http} from '../../services/http/transport';
import {say} from '../../services/i18n';
import {store} from '../../services/store';
import {dropIncompleteCopies} from '../../services/updates';

const APP_STORE_PAGE = 'https://apps.apple.com/app/id123';

test('an app that is too old leads to its store, and keeps its drafts', async () => {
  serveSamples();
  await renderApp({path: `messages/${JAN_ID}`});
  await fireEvent.changeText(await screen.findByLabelText(say('chat:write')), 'Half a thought');

  const {adapter} = http.defaults;
  const releases: unknown[] = [];
  http.defaults.adapter = config => {
    releases.push(config.headers[APP_VERSION_HEADER]);
    const data = {code: 'update_required', message: 'Too old.'};
    const headers = {[APP_STORE_HEADER]: APP_STORE_PAGE};
    const response = {status: 426, statusText: '', data, headers, config};
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
  await act(() => call(getMe));
  expect(releases[0]).toBe(RELEASE);

  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await fireEvent.press(await screen.findByRole('button', {name: 'Update the app'}));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? APP_STORE_PAGE
      : 'https://play.google.com/store/apps/details?id=com.datingservice.app',
  );
  expect(screen.queryByLabelText(say('chat:write'))).toBeNull();

  http.defaults.adapter = adapter;
  serve(getHealth, {status: 'ok'});
  await leaveAndReturn();
  expect(screen.queryByText('Time to update')).toBeNull();
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test.each([
  ['an earlier release left something out of', '0.0.1', false],
  ['this release left something out of', RELEASE, true],
  ['are whole', null, true],
])('at start, copies that %s', (_, release, areKept) => {
  const payload = {skippedBy: {version: 1, state: release}, copy: {version: 1, state: 'kept'}};
  store.dispatch({type: REHYDRATE, key: 'session', payload});
  dropIncompleteCopies();
  expect('copy' in store.getState().session).toBe(areKept);
});
