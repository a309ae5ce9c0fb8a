import {useEffect} from 'react';
import {sessionEnded} from '#contract/account/me';
import {useServerEvent} from '../../hooks';
import {endSession, markSuspended} from '../../services/session';
import {keepSocketOpen} from '../../services/socket';

/** Holds the socket open for every feature, and follows what happens to the account itself. */
export function LiveAccount(): null {
  useEffect(keepSocketOpen, []);
  useServerEvent(sessionEnded, ({reason}) => {
    if (reason === 'suspended') markSuspended();
    else void endSession('signed_out');
  });
  return null;
}
