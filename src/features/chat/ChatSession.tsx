import {useEffect, useLayoutEffect} from 'react';
import {useForeground, useOnline} from '../../hooks';
import {chat, keepThreads} from './store';

/** Runs the chat for as long as a member is signed in. */
export function ChatSession(): null {
  const online = useOnline();
  const foreground = useForeground();

  useLayoutEffect(keepThreads, []);
  useEffect(() => chat.start(), []);
  // The socket does this too, but some networks let requests through and no sockets.
  useEffect(() => {
    if (online && foreground) void chat.catchUp();
  }, [online, foreground]);
  return null;
}
