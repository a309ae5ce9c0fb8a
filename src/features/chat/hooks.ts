import {useMemo, useState} from 'react';
import type {ListState} from '../../hooks';
import type {ApiError} from '../../services/http';
import type {TencentStatus} from '../../services/tencent';
import {newestFirst, type Thread} from './state/thread';
import {unreadConversations} from './state/threadsSlice';
import type {Outgoing} from './state/writingSlice';
import {chat, live, threads, writing} from './store';
import {TASKS} from './sync/reader';

const NOTHING_OUTGOING: Outgoing[] = [];

export function useUnreadConversations(): number {
  return threads.useValue(unreadConversations);
}

export function useConversationList(): ListState<Thread> {
  const {byPartner, list} = threads.useValue(state => state);
  const error = live.useValue(({failures}) => failures[TASKS.list] ?? failures[TASKS.moreOfList]);
  const [isRefreshing, setRefreshing] = useState(false);
  const [isLoadingMore, setLoadingMore] = useState(false);
  const items = useMemo(() => newestFirst(byPartner), [byPartner]);

  function showing(setBusy: (busy: boolean) => void, work: Promise<void>) {
    setBusy(true);
    void work.then(() => setBusy(false));
  }
  return {
    items: list || items.length > 0 ? items : undefined,
    error,
    isRefreshing,
    isLoadingMore,
    refresh: () => showing(setRefreshing, chat.refreshList()),
    loadMore() {
      if (list?.nextCursor && !isLoadingMore) showing(setLoadingMore, chat.extendList());
    },
  };
}

export function useThread(partnerId: string): {thread?: Thread; error?: ApiError} {
  return {
    thread: threads.useValue(state => state.byPartner[partnerId]),
    error: live.useValue(({failures}) => failures[TASKS.thread(partnerId)]),
  };
}

export function useOlderFailure(partnerId: string): ApiError | undefined {
  return live.useValue(({failures}) => failures[TASKS.older(partnerId)]);
}

export function useOutbox(partnerId: string): Outgoing[] {
  return writing.useValue(state => state.outboxes[partnerId] ?? NOTHING_OUTGOING);
}

export function useDraft(partnerId: string): string {
  return writing.useValue(state => state.drafts[partnerId]?.text ?? '');
}

export function useSetback(partnerId: string): ApiError | undefined {
  return live.useValue(state => state.setbacks[partnerId]);
}

export function usePartnerTyping(partnerId: string): boolean {
  return live.useValue(state => partnerId in state.typing);
}

export function useDeliveryStatus(): TencentStatus {
  return live.useValue(state => state.delivery);
}
