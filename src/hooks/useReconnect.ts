import {useEffect, useEffectEvent} from 'react';
import {onConnectivityChange} from '../services/connectivity';

/** Calls the handler each time the connection returns. */
export function useReconnect(handler: () => void): void {
  const onReturn = useEffectEvent(handler);
  useEffect(() => onConnectivityChange(online => online && onReturn()), []);
}
