import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Page} from '#contract/common/endpoint';
import {session} from '../session';
import {middleware, rootReducer, store} from '../store';
import {send} from './client';
import type {ApiError, ApiRequest} from './types';

export interface ListRequest extends ApiRequest {
  cursorIn: 'query' | 'body';
}

const tagsOf = (routes: string[]) => routes.map(id => ({type: 'route' as const, id}));

/** The contract describes every call, so RTK Query needs only one entry for each kind of call. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: ['route'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    read: build.query<unknown, ApiRequest>({
      queryFn: request => send(request),
      providesTags: (_data, _error, {route}) => tagsOf([route]),
    }),
    list: build.infiniteQuery<Page<unknown>, ListRequest, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      queryFn({queryArg: request, pageParam: cursor}) {
        const {cursorIn} = request;
        const paged = cursor ? {[cursorIn]: {...(request[cursorIn] as object), cursor}} : {};
        return send<Page<unknown>>({...request, ...paged});
      },
      providesTags: (_data, _error, {route}) => tagsOf([route]),
    }),
  }),
});

rootReducer.inject(api);
middleware.addMiddleware(api.middleware);
session.watch(
  ({userId}) => userId,
  () => store.dispatch(api.util.resetApiState()),
);

export function invalidateRoutes(routes: string[]): void {
  store.dispatch(api.util.invalidateTags(tagsOf(routes)));
}
