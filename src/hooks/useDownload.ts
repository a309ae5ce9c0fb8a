import {useState} from 'react';
import {download} from '../services/http';

/** `download`, with whether it is still running. */
export function useDownload(): {run: typeof download; isRunning: boolean} {
  const [isRunning, setRunning] = useState(false);
  return {
    isRunning,
    run(...args) {
      setRunning(true);
      return download(...args).finally(() => setRunning(false));
    },
  };
}
