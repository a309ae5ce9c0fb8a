import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import {store} from '../store';
import {api, invalidateRoutes} from './api';
import {routeOf} from './client';
import {kept} from './kept';

type ApiState = Parameters<typeof api.util.selectCachedArgsForQuery>[0];

export type ItemOf<E extends Endpoint> = OutputOf<E> extends {items: (infer Item)[]} ? Item : never;

const dispatch = store.dispatch as ThunkDispatch<ApiState, unknown, UnknownAction>;
const apiState = () => store.getState() as unknown as ApiState;

/** Reloads whatever is shown from these endpoints, and forgets what is not. */
export function refresh(...endpoints: readonly Endpoint[]): void {
  invalidateRoutes(endpoints.map(routeOf));
}

/** Reloads whatever is shown, and forgets all other answers and the device's copies of them. */
export function forgetAnswers(spared: readonly Endpoint[]): void {
  kept.actions.cleared(spared.map(routeOf));
  dispatch(api.util.invalidateTags(['route']));
}

/** Changes every cached answer of an endpoint that `useQuery` reads, without a request. */
export function updateQueries<E extends Endpoint>(
  endpoint: E,
  update: (data: OutputOf<E>) => OutputOf<E>,
): void {
  for (const request of api.util.selectCachedArgsForQuery(apiState(), 'read')) {
    if (request.route !== routeOf(endpoint)) continue;
    dispatch(api.util.updateQueryData('read', request, data => update(data as OutputOf<E>)));
  }
}

/** Changes the items on every cached page of an endpoint that `useList` reads. */
export function updateLists<E extends Endpoint>(
  endpoint: E,
  update: (items: ItemOf<E>[]) => ItemOf<E>[],
): void {
  for (const request of api.util.selectCachedArgsForQuery(apiState(), 'list')) {
    if (request.route !== routeOf(endpoint)) continue;
    dispatch(
      api.util.updateQueryData('list', request, ({pages}) => {
        for (const page of pages) page.items = update(page.items as ItemOf<E>[]);
      }),
    );
  }
}
