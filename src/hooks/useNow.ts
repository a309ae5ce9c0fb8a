import {useEffect, useState} from 'react';

const TICK_MS = 20_000;

/** The time, renewed often enough for anything that is shown to the minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
