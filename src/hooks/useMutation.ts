import {useState} from 'react';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import {call, type CallOptions, type InputArgs, type Result} from '../services/http';

export interface Mutation<E extends Endpoint> {
  run: (...args: InputArgs<E, [options?: CallOptions]>) => Promise<Result<OutputOf<E>>>;
  isRunning: boolean;
}

/** `call`, for a button that shows when it is busy. */
export function useMutation<E extends Endpoint>(endpoint: E): Mutation<E> {
  const [running, setRunning] = useState(0);
  return {
    isRunning: running > 0,
    async run(...args) {
      setRunning(count => count + 1);
      const result = await call(endpoint, ...args);
      setRunning(count => count - 1);
      return result;
    },
  };
}
