import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback} from 'react';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import type {ApiError, Input} from '../services/http';
import {api} from '../services/http/api';
import {requestOf} from '../services/http/client';
import {isRefusal, useKeptCopy} from './useKeptCopy';

export interface ReadOptions {
  /** Asks again this often while the app is in front, where no event can bring the news. */
  pollMs?: number;
  /** How many answers of this endpoint to keep on the device, for offline use and a fast start. */
  keep?: number;
  /** Goes on showing the last answer while the one for a new input loads. */
  holdPrevious?: boolean;
  /** Mounting asks nothing if the answer is at hand. For what events alone keep true. */
  reuse?: boolean;
}

/** A null input holds the request back. */
export type ReadArgs<E extends Endpoint> =
  object extends Input<E>
    ? [input?: Input<E> | null, options?: ReadOptions]
    : [input: Input<E> | null, options?: ReadOptions];

export interface Query<Data> {
  data: Data | undefined;
  /** The latest failure. `data` stays beside it, unless the server refused to show it. */
  error: ApiError | undefined;
  isFetching: boolean;
  refetch: () => void;
}

/** Reads an endpoint, again on every mount, reconnection and return to the foreground. */
export function useQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, {keep, holdPrevious, pollMs, reuse} = {}]: ReadArgs<E>
): Query<OutputOf<E>> {
  const request = input === null ? null : requestOf(endpoint, input);
  const result = api.useReadQuery(request ?? skipToken, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: !reuse,
    pollingInterval: pollMs,
    skipPollingIfUnfocused: true,
  });
  const {isFetching, isUninitialized, refetch} = result;
  const error = result.error as ApiError | undefined;
  const refused = isRefusal(error);
  const live = refused ? undefined : result.currentData;
  const copy = useKeptCopy(request, keep, live, refused);
  const previous = holdPrevious && isFetching ? result.data : undefined;

  return {
    data: (live ?? copy ?? previous) as OutputOf<E> | undefined,
    error,
    isFetching,
    refetch: useCallback(() => void (isUninitialized || refetch()), [isUninitialized, refetch]),
  };
}
