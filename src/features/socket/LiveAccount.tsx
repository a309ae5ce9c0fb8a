import {useEffect} from 'react';
import {getMe, meChanged, sessionEnded} from '#contract/account/me';
import {useCatchUp, useServerEvent} from '../../hooks';
import {refresh} from '../../services/http';
import {endSession, markSuspended} from '../../services/session';
import {keepSocketOpen} from '../../services/socket';

/** Holds the socket open for every feature, and follows what happens to the account itself. */
export function LiveAccount(): null {
  useEffect(keepSocketOpen, []);
  useCatchUp(() => refresh(getMe));
  useServerEvent(meChanged, () => refresh(getMe));
  useServerEvent(sessionEnded, ({reason}) => {
    if (reason === 'suspended') markSuspended();
    else void endSession('signed_out');
  });
  return null;
}
