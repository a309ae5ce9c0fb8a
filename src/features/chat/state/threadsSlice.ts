import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {listConversations} from '#contract/chat/endpoints';
import type {Message, ThreadView} from '#contract/chat/views';
import type {OutputOf} from '#contract/common/endpoint';
import {mergeConversation, mergeMessage, mergePage} from './merge';
import {
  emptyThread,
  folderOf,
  isWritten,
  lacksUnread,
  newestFirst,
  unreadCount,
  worthHolding,
  type Thread,
} from './thread';

const KEPT_THREADS = 40;
/** Older ones are kept while they are unread, up to this many in all. */
export const MOST_KEPT_THREADS = 100;

export interface ThreadsState {
  byPartner: Record<string, Thread>;
  /** Null until the list has been loaded once. */
  list: {
    nextCursor: string | null;
    unreadPartnerIds: string[];
    requestsTotal?: number;
    /** Not so for what an earlier run kept, which cannot tell whether more follows. */
    isFresh?: boolean;
  } | null;
}

export type About<Payload = unknown> = PayloadAction<{partnerId: string} & Payload>;
export type ListPage = OutputOf<typeof listConversations>;

function mergeListPage(state: ThreadsState, page: ListPage) {
  const {items, nextCursor, unreadPartnerIds, requests} = page;
  for (const conversation of [...items, ...(requests?.items ?? [])]) {
    const {partner} = conversation;
    const thread = (state.byPartner[partner.userId] ??= emptyThread(partner));
    mergeConversation(thread, conversation);
    thread.listed = true;
  }
  const requestsTotal = requests?.total ?? state.list?.requestsTotal;
  state.list = {nextCursor, unreadPartnerIds, requestsTotal, isFresh: true};
}

const initialState: ThreadsState = {byPartner: {}, list: null};

export const threadsSlice = createSlice({
  name: 'chatThreads',
  initialState,
  reducers: {
    restored: (_, {payload}: PayloadAction<ThreadsState>) => payload,

    /** `asOf` holds each thread's last number when the request left, to spare newer arrivals. */
    listRefreshed(
      state,
      {payload}: PayloadAction<{pages: ListPage[]; asOf: Record<string, number>}>,
    ) {
      for (const [partnerId, thread] of Object.entries(state.byPartner)) {
        if (thread.conversation?.lastMessage.seq === payload.asOf[partnerId]) thread.listed = false;
      }
      for (const page of payload.pages) mergeListPage(state, page);
    },
    listExtended(state, {payload}: PayloadAction<ListPage>) {
      mergeListPage(state, payload);
    },
    threadLoaded(state, {payload}: PayloadAction<ThreadView>) {
      const {partner, card, partnerCanReply, contactLimit, conversation} = payload;
      const thread = (state.byPartner[partner.userId] ??= emptyThread(partner));
      Object.assign(thread, {partner, card, partnerCanReply, contactLimit});
      if (conversation) mergeConversation(thread, conversation);
    },
    pageLoaded(state, {payload: {partnerId, page}}: About<{page: Message[]}>) {
      const thread = state.byPartner[partnerId];
      if (thread) mergePage(thread, page);
    },
    messageArrived(state, {payload: {partnerId, message}}: About<{message: Message}>) {
      const thread = state.byPartner[partnerId];
      if (!thread) return;
      if (message.seq > (thread.conversation?.lastMessage.seq ?? 0)) {
        // Only the list can tell where a first message or an archived conversation now belongs.
        thread.listed ||= message.senderId !== partnerId || thread.conversation?.archived === false;
        if (message.senderId === partnerId && isWritten(message)) thread.partnerCanReply = true;
      }
      mergeMessage(thread, message);
    },
    seen(state, {payload: {partnerId, seq}}: About<{seq: number}>) {
      const thread = state.byPartner[partnerId];
      if (thread && !lacksUnread(thread)) thread.seenSeq = Math.max(thread.seenSeq, seq);
    },
    readAdvanced(state, {payload}: About<{readerId: string; seq: number; unread: number}>) {
      const {partnerId, readerId, seq, unread} = payload;
      const conversation = state.byPartner[partnerId]?.conversation;
      if (readerId === partnerId) {
        if (conversation) conversation.partnerReadSeq = Math.max(conversation.partnerReadSeq, seq);
        return;
      }
      if (conversation && seq > conversation.readSeq) {
        Object.assign(conversation, {readSeq: seq, unread});
      }
      if (state.list && unread === 0) {
        state.list.unreadPartnerIds = state.list.unreadPartnerIds.filter(id => id !== partnerId);
      }
    },
    left(state, {payload: {partnerId}}: About) {
      const thread = state.byPartner[partnerId];
      if (thread) thread.messages = worthHolding(thread);
    },
  },
});

/** The part that is written to the device, for reading offline. */
export function worthKeeping({byPartner, list}: ThreadsState): ThreadsState {
  const kept = newestFirst(byPartner)
    .filter((thread, index) => index < KEPT_THREADS || unreadCount(thread) > 0)
    .slice(0, MOST_KEPT_THREADS)
    .map((thread): [string, Thread] => [
      thread.partner.userId,
      {...thread, messages: worthHolding(thread)},
    ]);
  return {
    byPartner: Object.fromEntries(kept),
    list: list && {...list, nextCursor: null, isFresh: false},
  };
}

export function unreadConversations({byPartner, list}: ThreadsState): number {
  const loaded = Object.values(byPartner).filter(
    thread =>
      thread.listed &&
      !thread.conversation?.muted &&
      folderOf(thread) !== 'archive' &&
      unreadCount(thread) > 0,
  );
  const onLaterPages = list?.unreadPartnerIds.filter(partnerId => {
    const thread = byPartner[partnerId];
    return (
      !thread || (!thread.listed && thread.seenSeq < (thread.conversation?.lastMessage.seq ?? 0))
    );
  });
  return loaded.length + (onLaterPages?.length ?? 0);
}
