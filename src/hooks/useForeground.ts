import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app, or its browser tab, is in front of the member. */
export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
