import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import type {ApiError, ItemOf} from '../services/http';
import {api, isLong, rankings, type ListRequest} from '../services/http/api';
import {requestOf} from '../services/http/client';
import {isRefusal, useKeptCopy} from './useKeptCopy';
import type {ReadArgs} from './useQuery';
import {useReconnect} from './useReconnect';

const KEPT_PAGES = 3;

/** What `PagedList` shows. */
export interface ListState<Item> {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  error: ApiError | undefined;
  isRefreshing: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  /** Starts again from the first page. */
  refresh: () => void;
  /** Changes when this becomes another list, which opens at its top. */
  identity?: string;
}

export interface List<E extends Endpoint> extends ListState<ItemOf<E>> {
  /** For what an answer carries beside its items. */
  firstPage: OutputOf<E> | undefined;
  lastPage: OutputOf<E> | undefined;
  hasMore: boolean;
  isFetching: boolean;
  /** The items are all that there is. */
  isWhole: boolean;
}

function listRequestOf(endpoint: Endpoint, input: object | undefined): ListRequest {
  const cursorIn = endpoint.body && !endpoint.query?.shape.cursor ? 'body' : 'query';
  return {...requestOf(endpoint, input), cursorIn};
}

/** Reads an endpoint that answers `{items, nextCursor}`, page after page. */
export function useList<E extends Endpoint>(
  endpoint: E,
  ...[input, {keep, holdPrevious, pollMs, reuse} = {}]: ReadArgs<E>
): List<E> {
  const request = input === null ? null : listRequestOf(endpoint, input);
  const {ranked = false} = endpoint;
  const [keepsPlace, setKeepsPlace] = useState(false);
  const usePages = (
    ranked ? api.useRankedListInfiniteQuery : api.useListInfiniteQuery
  ) as typeof api.useListInfiniteQuery;
  const result = usePages(request ?? skipToken, {
    refetchOnFocus: ranked && !keepsPlace,
    refetchOnReconnect: !keepsPlace,
    refetchOnMountOrArgChange: !reuse,
    pollingInterval: pollMs,
    skipPollingIfUnfocused: true,
  });
  if (keepsPlace !== (ranked && isLong(result.currentData?.pages))) setKeepsPlace(!keepsPlace);
  useReconnect(() => {
    if (!keepsPlace || !result.isError) return;
    void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch());
  });
  const [isRefreshing, setRefreshing] = useState(false);
  const error = result.error as ApiError | undefined;
  const refused = isRefusal(error);

  const live = refused ? undefined : result.currentData?.pages;
  const leadingPages = useMemo(() => live?.slice(0, KEPT_PAGES), [live]);
  const copy = useKeptCopy(request, keep, leadingPages, refused);
  const pages =
    live ?? copy ?? (holdPrevious && result.isFetching ? result.data?.pages : undefined);

  // A cursor lapses with time, or when what the list is ordered by changes.
  const {refetch} = result;
  const lapsed = error?.code === commonErrors.invalid_cursor.code;
  useEffect(() => {
    if (lapsed) void refetch({refetchCachedPages: false});
  }, [lapsed, refetch]);

  const ranking = rankings.useValue(count => ranked && count);

  return {
    identity: JSON.stringify([request, ranking]),
    isWhole: pages?.at(-1)?.nextCursor === null,
    items: useMemo(() => pages?.flatMap(page => page.items as ItemOf<E>[]), [pages]),
    firstPage: pages?.[0] as OutputOf<E> | undefined,
    lastPage: pages?.at(-1) as OutputOf<E> | undefined,
    error: lapsed ? undefined : error,
    isFetching: result.isFetching,
    hasMore: result.hasNextPage,
    isRefreshing,
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
    refresh() {
      if (!request) return;
      setRefreshing(true);
      void result.refetch({refetchCachedPages: false}).then(() => setRefreshing(false));
    },
  };
}
