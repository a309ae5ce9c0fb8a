import {AppState} from 'react-native';
import {API_PREFIX} from '#contract/common/endpoint';
import {onConnectivityChange, watchConnectivity} from '../connectivity';
import {persistor, store} from '../store';
import {api} from './api';
import {transmit} from './transport';

const {onOnline, onFocus, onFocusLost} = api.internalActions;

function askHealth() {
  return transmit(
    {route: 'health', method: 'GET', url: `${API_PREFIX}/health`, signed: false},
    null,
  );
}

/** Reloads what is on screen when the connection or the app comes back. Returns a way to stop. */
export function keepDataFresh(): () => void {
  const stopReloading = onConnectivityChange(online => online && store.dispatch(onOnline()));
  const stopWatching = watchConnectivity(askHealth);
  const appState = AppState.addEventListener('change', state => {
    store.dispatch(state === 'active' ? onFocus() : onFocusLost());
    // Saving waits for a timer, which a page that closes or a phone in a pocket never runs.
    if (state !== 'active') void persistor.flush();
  });
  return () => {
    stopReloading();
    stopWatching();
    appState.remove();
  };
}
