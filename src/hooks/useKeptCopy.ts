import {useEffect} from 'react';
import type {ApiError} from '../services/http';
import {kept} from '../services/http/kept';
import type {ApiRequest} from '../services/http/types';

/** The server said no, as opposed to not having been able to say anything. */
export function isRefusal(error: ApiError | undefined): boolean {
  return error !== undefined && [403, 404, 410].includes(error.status);
}

/** Keeps the latest answer to a request on the device, and returns it until there is a live one. */
export function useKeptCopy<Data>(
  request: ApiRequest | null,
  limit: number | undefined,
  live: Data | undefined,
  refused: boolean,
): Data | undefined {
  const route = limit ? request?.route : undefined;
  const key = JSON.stringify([request?.url, request?.query, request?.body]);

  useEffect(() => {
    if (!route || !limit) return;
    if (refused) kept.actions.dropped({route, key});
    else if (live !== undefined) kept.actions.stored({route, key, limit, data: live});
  }, [route, key, limit, live, refused]);

  return kept.useValue(copies =>
    route && live === undefined && !refused
      ? (copies[route]?.find(copy => copy.key === key)?.data as Data | undefined)
      : undefined,
  );
}
