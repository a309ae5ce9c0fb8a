import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Folder} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';
import {REQUESTS_IN_INBOX} from '#contract/requests/rules';
import type {ListState} from '../../hooks';
import type {ApiError} from '../../services/http';
import type {TencentStatus} from '../../services/tencent';
import {
  folderOf,
  firstUnreadSeq,
  lacksUnread,
  newestFirst,
  previewed,
  receivedAfter,
  unreadCount,
  type ThreadSummary,
} from './state/thread';
import {unreadConversations, type ThreadsState} from './state/threadsSlice';
import type {Outgoing} from './state/writingSlice';
import {chat, live, threads, writing} from './store';
import {TASKS} from './sync/reader';

const NO_MESSAGES: Message[] = [];
const NOTHING_OUTGOING: Outgoing[] = [];

const partnerIdsIn = (folder: Folder) =>
  createSelector(
    (state: ThreadsState) => state.byPartner,
    byPartner =>
      newestFirst(byPartner)
        .filter(thread => folderOf(thread) === folder)
        .map(({partner}) => partner.userId),
  );
const listedPartnerIds = partnerIdsIn('inbox');
const requestingPartnerIds = partnerIdsIn('requests');

export interface Requests {
  /** The senders of those shown above the conversations. */
  partnerIds: string[];
  total: number;
}

export function useRequests(): Requests {
  const partnerIds = threads.useValue(requestingPartnerIds, shallowEqual);
  const total = threads.useValue(state => state.list?.requestsTotal ?? 0);
  return {
    partnerIds: partnerIds.slice(0, REQUESTS_IN_INBOX),
    total: Math.max(total, partnerIds.length),
  };
}

export function useUnreadConversations(): number {
  return threads.useValue(unreadConversations);
}

/** The partners' ids, the latest conversation first. */
export function useConversationList(): ListState<string> {
  const items = threads.useValue(listedPartnerIds, shallowEqual);
  const list = threads.useValue(state => state.list);
  const error = live.useValue(({failures}) => failures[TASKS.list] ?? failures[TASKS.moreOfList]);
  const [isRefreshing, setRefreshing] = useState(false);
  const [isLoadingMore, setLoadingMore] = useState(false);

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
      const mayHaveMore = list?.nextCursor || !list?.isFresh;
      if (mayHaveMore && !isLoadingMore) showing(setLoadingMore, chat.extendList());
    },
  };
}

export function useThread(partnerId: string): ThreadSummary | undefined {
  return threads.useValue(state => {
    const thread = state.byPartner[partnerId];
    if (!thread) return undefined;
    const {partner, card, partnerCanReply, contactLimit, conversation} = thread;
    return {partner, card, partnerCanReply, contactLimit, conversation};
  }, shallowEqual);
}

export function useThreadFailure(partnerId: string): ApiError | undefined {
  return live.useValue(({failures}) => failures[TASKS.thread(partnerId)]);
}

export function useMessages(partnerId: string): Message[] {
  return threads.useValue(state => state.byPartner[partnerId]?.messages ?? NO_MESSAGES);
}

export function usePreviewed(partnerId: string): Message | undefined {
  return threads.useValue(({byPartner: {[partnerId]: thread}}) => thread && previewed(thread));
}

export function useLacksUnread(partnerId: string): boolean {
  return threads.useValue(({byPartner: {[partnerId]: thread}}) => !!thread && lacksUnread(thread));
}

export function useFirstUnreadSeq(partnerId: string): number | undefined {
  return threads.useValue(({byPartner: {[partnerId]: thread}}) => thread && firstUnreadSeq(thread));
}

export function useUnreadCount(partnerId: string): number {
  return threads.useValue(({byPartner: {[partnerId]: thread}}) =>
    thread ? unreadCount(thread) : 0,
  );
}

export function useReceivedAfter(partnerId: string, seq: number): number {
  return threads.useValue(({byPartner: {[partnerId]: thread}}) =>
    thread ? receivedAfter(thread, seq) : 0,
  );
}

export function useOlderFailure(partnerId: string): ApiError | undefined {
  return live.useValue(
    ({failures}) => failures[TASKS.older(partnerId)] ?? failures[TASKS.newer(partnerId)],
  );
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
