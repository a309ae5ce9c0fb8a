// Each push, from its cause on the real server, through Firebase's stand-in, to the screen that it opens.
import {getApps} from '@react-native-firebase/app';
import {getInitialNotification, type RemoteMessage} from '@react-native-firebase/messaging';
import {render, screen, waitFor} from '@testing-library/react-native';
import type {AxiosStatic} from 'axios';
import {Linking} from 'react-native';
import {PUSH_TEXTS} from '../server/src/features/pushTexts';
import {App} from '../src/App';
import {http} from '../src/services/http/transport';
import {startPush} from '../src/services/push';
import {adoptSession} from '../src/services/session';
import {sessionOf} from './support/fixtures';
import {happen} from './support/phone';

interface Scene {
  error?: string;
  push: RemoteMessage;
  shows: string[];
  url: string;
  userId: string;
  token: string;
}

interface Host {
  send(text: string): void;
  once(event: 'message', listener: (scene: Scene) => void): void;
  disconnect(): void;
}

const {fork} = jest.requireActual<{fork(file: string, options: object): Host}>(
  'node:child_process',
);
// React Native's build of axios has no way to Node's sockets.
const nodeAxios = jest.requireActual<AxiosStatic>('../node_modules/axios/dist/node/axios.cjs');

let host: Host;
beforeAll(() => void (host = fork('server/test/notifications/pushHost.ts', {execArgv: []})));
afterAll(() => host.disconnect());

function connectTo({url, token}: Scene) {
  const calls = {open: 0};
  http.defaults.adapter = config => {
    calls.open++;
    config.headers.setAuthorization(`Bearer ${token}`);
    const overSocket = nodeAxios.getAdapter('http');
    return overSocket({...config, baseURL: url, proxy: false}).finally(() => calls.open--);
  };
  return calls;
}

test.each(PUSH_TEXTS)('a tap on %s opens its screen', async text => {
  const scene = await new Promise<Scene>(resolve => {
    host.once('message', resolve);
    host.send(text);
  });
  if (scene.error) throw new Error(scene.error);
  const calls = connectTo(scene);

  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(getApps).mockReturnValue([{}] as ReturnType<typeof getApps>);
  jest.mocked(getInitialNotification).mockResolvedValue(scene.push);
  startPush();
  await adoptSession(sessionOf(scene.userId));
  await render(<App />);

  await waitFor(() => {
    expect(calls.open).toBe(0);
    const missing = scene.shows.filter(
      shown => screen.queryAllByText(new RegExp(shown)).length === 0,
    );
    expect(missing).toEqual([]);
  });
  await happen();
});
