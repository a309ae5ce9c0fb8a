import {AppState} from 'react-native';
import {SOCKET_PATH} from '#contract/socket/frames';
import {getHealth} from '#contract/system/endpoints';
import {isOnline, onConnectivityChange} from '../connectivity';
import {accessToken, apiOrigin, call} from '../http';
import {knownPartOf} from '../updates';
import {createSocketConnection} from './connection';

export {backoffMs} from './backoff';

export const socket = createSocketConnection({
  url: () => apiOrigin.replace(/^http/, 'ws') + SOCKET_PATH,
  token: async refused => (await accessToken(refused)).data,
  read: (event, data) => knownPartOf(event.data, data),
  // The refusal of any request brings the store's link and the update screen.
  onTooOld: () => void call(getHealth),
});

/**
 * Keeps the socket open while the app is online and in front; otherwise pushes take over.
 * Returns a way to stop.
 */
export function keepSocketOpen(): () => void {
  const follow = () =>
    isOnline() && AppState.currentState !== 'background' ? socket.start() : socket.stop();
  const stopFollowingNetwork = onConnectivityChange(follow);
  const appState = AppState.addEventListener('change', follow);
  follow();
  return () => {
    stopFollowingNetwork();
    appState.remove();
    socket.stop();
  };
}
