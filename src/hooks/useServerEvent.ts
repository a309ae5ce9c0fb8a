import {useEffect, useEffectEvent, useState} from 'react';
import {mayHaveMissed, socketReady} from '#contract/socket/frames';
import type {ServerEvent} from '#contract/common/event';
import {socket} from '../services/socket';

/** Calls the handler for each such event that arrives while the component is mounted. */
export function useServerEvent<Data>(
  event: ServerEvent<Data>,
  handler: (data: Data) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => socket.on(event, data => onEvent(data)), [event]);
}

/** Events are not replayed: this calls the handler when one may have passed since the mount. */
export function useCatchUp(handler: () => void): void {
  const [mountedAt] = useState(Date.now);
  useServerEvent(socketReady, ready => {
    if (mayHaveMissed(ready, mountedAt)) handler();
  });
}
