import {AppState} from 'react-native';
import type {EventFrame} from '#contract/common/event';
import {mayHaveMissed, ownWrite, SOCKET_PATH, socketReady} from '#contract/socket/frames';
import {getHealth} from '#contract/system/endpoints';
import {isOnline, onConnectivityChange} from '../connectivity';
import {accessToken, apiOrigin, appInstance, applyChange, call, catchUp} from '../http';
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

function reloadWhatChanged({type, data, changes = []}: EventFrame) {
  const write = type === ownWrite.type ? ownWrite.data.safeParse(data).data : undefined;
  if (!write || write.origin !== appInstance()) applyChange(changes, write?.hiddenId);
}

/**
 * Keeps the socket open while the app is online and in front; otherwise pushes take over.
 * Returns a way to stop.
 */
export function keepSocketOpen(): () => void {
  const follow = () =>
    isOnline() && AppState.currentState !== 'background' ? socket.start() : socket.stop();
  const stopFollowingNetwork = onConnectivityChange(follow);
  const appState = AppState.addEventListener('change', follow);
  const stopReloading = socket.onFrame(reloadWhatChanged);
  const stopCatchingUp = socket.on(socketReady, ready =>
    catchUp(readAt => mayHaveMissed(ready, readAt)),
  );
  follow();
  return () => {
    stopFollowingNetwork();
    stopReloading();
    stopCatchingUp();
    appState.remove();
    socket.stop();
  };
}
