import {useState} from 'react';
import type {Endpoint} from '#contract/common/endpoint';
import {download, type ApiError, type InputArgs} from '../services/http';

interface Download<E extends Endpoint> {
  run: (name: string, ...input: InputArgs<E>) => Promise<ApiError | undefined>;
  isRunning: boolean;
}

export function useDownload<E extends Endpoint & {produces: string}>(endpoint: E): Download<E> {
  const [isRunning, setRunning] = useState(false);
  return {
    isRunning,
    run(name, ...input) {
      setRunning(true);
      return download(name, endpoint, ...input).finally(() => setRunning(false));
    },
  };
}
