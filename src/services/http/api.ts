import {createSlice} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Page} from '#contract/common/endpoint';
import {session} from '../session';
import {addSlice, middleware, rootReducer, store} from '../store';
import {send} from './client';
import type {ApiError, ApiRequest} from './types';

export interface ListRequest extends ApiRequest {
  cursorIn: 'query' | 'body';
}

/** Every answer has this tag, beside one for each subject. */
export const ANY_ANSWER = 'any';

const tagsOf = (subjects: readonly string[]) =>
  subjects.map(id => ({type: 'subject' as const, id}));

/** A subject that only this request is about. */
export const ownSubject = ({url, query, body}: ApiRequest): string =>
  JSON.stringify([url, query, body]);

const providing = (subjects: readonly string[]) => [ANY_ANSWER, ...tagsOf(subjects)] as const;
const subjectsOf = (request: ApiRequest) => [...(request.about ?? []), ownSubject(request)];

/** More than one page's worth, so the member may have a place in it to lose. */
export const isLong = (pages: Page<unknown>[] | undefined): boolean => !!pages?.[0]?.nextCursor;

const paging = {initialPageParam: null, getNextPageParam: (page: Page<unknown>) => page.nextCursor};

function readPage({
  queryArg,
  pageParam: cursor,
}: {
  queryArg: ListRequest;
  pageParam: string | null;
}) {
  const {cursorIn} = queryArg;
  const paged = cursor ? {[cursorIn]: {...(queryArg[cursorIn] as object), cursor}} : {};
  return send<Page<unknown>>({...queryArg, ...paged});
}

/** The contract describes every call, so RTK Query needs only one entry for each kind of call. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: [ANY_ANSWER, 'subject'],
  refetchOnReconnect: true,
  endpoints: build => ({
    read: build.query<unknown, ApiRequest>({
      queryFn: request => send(request),
      providesTags: (_data, _error, request) => providing(subjectsOf(request)),
    }),
    list: build.infiniteQuery<Page<unknown>, ListRequest, string | null>({
      infiniteQueryOptions: paging,
      queryFn: readPage,
      providesTags: (_data, _error, request) => providing(subjectsOf(request)),
    }),
    // A long one gives way only to a new ranking, which makes its later pages worthless.
    rankedList: build.infiniteQuery<Page<unknown>, ListRequest, string | null>({
      infiniteQueryOptions: {...paging, refetchCachedPages: false},
      queryFn: readPage,
      providesTags: (data, _error, request) =>
        providing(isLong(data?.pages) ? ['ranking'] : subjectsOf(request)),
    }),
  }),
});

rootReducer.inject(api);
middleware.addMiddleware(api.middleware);
session.watch(
  ({userId}) => userId,
  () => store.dispatch(api.util.resetApiState()),
);

/** How often the ranking has changed. Each time, ranked lists start again. */
export const rankings = addSlice(
  createSlice({name: 'rankings', initialState: 0, reducers: {changed: count => count + 1}}),
  {lifetime: 'memory'},
);

export function invalidate(subjects: readonly string[]): void {
  if (subjects.includes('ranking')) rankings.actions.changed();
  if (subjects.length > 0) store.dispatch(api.util.invalidateTags(tagsOf(subjects)));
}
