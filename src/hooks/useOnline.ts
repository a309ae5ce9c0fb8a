import {useSyncExternalStore} from 'react';
import {isOnline, onConnectivityChange} from '../services/connectivity';

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectivityChange, isOnline);
}
