import {useEffect, useLayoutEffect} from 'react';
import {useForeground, useOnline} from '../../hooks';
import {chat, keepThreads} from './store';

const POLL_EVERY_MS = 5_000;

/** Runs the chat for as long as a member is signed in. */
export function ChatSession(): null {
  const online = useOnline();
  const foreground = useForeground();

  useLayoutEffect(keepThreads, []);
  useEffect(() => chat.start(), []);
  // The socket does this too, but some networks let requests through and no sockets.
  useEffect(() => {
    if (!online || !foreground) return;
    void chat.catchUp();
    const polling = setInterval(() => void chat.poll(), POLL_EVERY_MS);
    return () => clearInterval(polling);
  }, [online, foreground]);
  return null;
}
