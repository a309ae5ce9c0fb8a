import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import type {Subject} from '#contract/common/subjects';
import type {MemberCard} from '#contract/members/views';
import {store} from '../store';
import {ANY_ANSWER, api, invalidate, type ListRequest} from './api';
import {routeOf} from './client';
import {kept} from './kept';

type ApiState = Parameters<typeof api.util.selectCachedArgsForQuery>[0];

export type ItemOf<E extends Endpoint> = OutputOf<E> extends {items: (infer Item)[]} ? Item : never;

const dispatch = store.dispatch as ThunkDispatch<ApiState, unknown, UnknownAction>;
const apiState = () => store.getState() as unknown as ApiState;

/** Reloads whatever is shown about these. Writes and server events do so by themselves. */
export function refresh(...subjects: readonly Subject[]): void {
  invalidate(subjects);
}

/** Follows a write or a server event. A newer server may name subjects that this app lacks. */
export function applyChange(subjects: readonly string[], hiddenId?: string): void {
  if (hiddenId) {
    editLists<{userId?: string}>(
      ({about}) => !!about?.includes('people'),
      cards => cards.filter(card => card.userId !== hiddenId),
    );
  }
  invalidate(subjects);
}

/** Reloads whatever is shown, and forgets all other answers and the device's copies of them. */
export function forgetAnswers(spared: readonly Endpoint[]): void {
  kept.actions.cleared(spared.map(routeOf));
  dispatch(api.util.invalidateTags([ANY_ANSWER]));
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
  editLists(({route}) => route === routeOf(endpoint), update);
}

/** Changes one member's card in every cached list of people. */
export function updateCards(userId: string, changes: Partial<MemberCard>): void {
  editLists<{userId?: string}>(
    ({about}) => !!about?.includes('people'),
    cards => cards.map(card => (card.userId === userId ? {...card, ...changes} : card)),
  );
}

function editLists<Item>(
  isMeant: (request: ListRequest) => boolean,
  update: (items: Item[]) => Item[],
) {
  for (const kind of ['list', 'rankedList'] as const) {
    for (const request of api.util.selectCachedArgsForQuery(apiState(), kind).filter(isMeant)) {
      dispatch(
        api.util.updateQueryData(kind, request, ({pages}) => {
          for (const page of pages) page.items = update(page.items as Item[]);
        }),
      );
    }
  }
}
