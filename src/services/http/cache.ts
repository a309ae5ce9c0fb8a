import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query';
import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import type {Subject} from '#contract/common/subjects';
import type {MemberCard} from '#contract/members/views';
import {store} from '../store';
import {ANY_ANSWER, api, invalidate, ownSubject, type ListRequest} from './api';
import {routeOf} from './client';
import {kept} from './kept';
import type {ApiRequest} from './types';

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
  if (hiddenId) editCards(cards => cards.filter(card => card.userId !== hiddenId));
  invalidate(subjects);
}

/** No event tells of these, so they reload on return, if at all. */
const WITHOUT_EVENTS: readonly string[] = ['ranking', 'people'] satisfies Subject[];

interface Entry {
  originalArgs: ApiRequest;
  status: QueryStatus;
  startedTimeStamp: number;
  /** Set after a further page, whose time is then not the first page's. */
  direction?: string;
}

/** Reloads the answers that failed, and those that an unheard event may have overtaken. */
export function catchUp(mayHaveMissed: (readAt: number) => boolean): void {
  const entries = Object.values(apiState()[api.reducerPath].queries) as unknown as Entry[];
  const doubtful = entries.filter(
    ({originalArgs: {about}, status, direction, startedTimeStamp}) =>
      about?.some(subject => !WITHOUT_EVENTS.includes(subject)) &&
      (status === QueryStatus.rejected || direction || mayHaveMissed(startedTimeStamp)),
  );
  invalidate(doubtful.map(({originalArgs}) => ownSubject(originalArgs)));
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
  editCards(cards => cards.map(card => (card.userId === userId ? {...card, ...changes} : card)));
}

type Card = {userId?: string};

function editCards(update: (cards: Card[]) => Card[]) {
  editLists(({about}) => !!about?.includes('people'), update);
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
