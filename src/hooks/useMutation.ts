import {useState} from 'react';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import {call, refresh, type CallOptions, type InputArgs, type Result} from '../services/http';

export interface Mutation<E extends Endpoint> {
  run: (...args: InputArgs<E, [options?: CallOptions]>) => Promise<Result<OutputOf<E>>>;
  isRunning: boolean;
}

/** Changes something on the server, then reloads the endpoints that the change `refreshes`. */
export function useMutation<E extends Endpoint>(
  endpoint: E,
  {refreshes = []}: {refreshes?: readonly Endpoint[]} = {},
): Mutation<E> {
  const [running, setRunning] = useState(0);
  return {
    isRunning: running > 0,
    async run(...args) {
      setRunning(count => count + 1);
      const result = await call(endpoint, ...args);
      setRunning(count => count - 1);
      // A conflict means that what is on screen is out of date.
      if (!result.error || result.error.status === 409) refresh(...refreshes);
      return result;
    },
  };
}
