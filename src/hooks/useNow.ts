import {useEffect, useState} from 'react';
import {onClockCorrected, serverNow} from '../services/clock';

const TICK_MS = 20_000;

/** The server's time, renewed often enough for anything that is shown to the minute. */
export function useNow(): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = () => setNow(serverNow());
    const timer = setInterval(renew, TICK_MS);
    const stopListening = onClockCorrected(renew);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return now;
}
