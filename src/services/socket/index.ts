import {AppState} from 'react-native';
import type {EventFrame} from '#contract/common/event';
import {SUBJECTS} from '#contract/common/subjects';
import {ownWrite, SOCKET_PATH, socketReady} from '#contract/socket/frames';
import {getHealth} from '#contract/system/endpoints';
import {isOnline, onConnectivityChange} from '../connectivity';
import {accessToken, apiOrigin, appInstance, applyChange, call} from '../http';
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

/** Events are not replayed. Rankings and people are left out: they reload on return, if at all. */
const MISSABLE = SUBJECTS.filter(subject => subject !== 'ranking' && subject !== 'people');

function reloadWhatChanged({type, data, changes = []}: EventFrame) {
  if (type === socketReady.type) return applyChange(MISSABLE);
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
  follow();
  return () => {
    stopFollowingNetwork();
    stopReloading();
    appState.remove();
    socket.stop();
  };
}
