import {getThread, listConversations, listMessages, markRead} from '#contract/chat/endpoints';
import {cursorBefore, MOST_MESSAGES_PER_PAGE} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';
import {isBehind, isShort, newestSeq, oldestSeq} from '../state/thread';
import type {ChatPorts} from './ports';
import type {Tasks} from './tasks';

export const TASKS = {
  list: 'list',
  moreOfList: 'more of list',
  thread: (partnerId: string) => `thread ${partnerId}`,
  newer: (partnerId: string) => `newer ${partnerId}`,
  older: (partnerId: string) => `older ${partnerId}`,
  read: (partnerId: string) => `read ${partnerId}`,
};

export interface Reader {
  refreshList(): Promise<void>;
  extendList(): Promise<void>;
  refreshThread(partnerId: string): Promise<void>;
  /** Leaves a short history to `fillHistory`, which runs whenever a conversation is shown. */
  loadOlder(partnerId: string): Promise<void>;
  /** Fetches what the thread's history lacks: the newest messages, or a full first page. */
  fillHistory(partnerId: string): Promise<void>;
  receive(partnerId: string, message: Message): void;
  markSeen(partnerId: string, seq: number): void;
}

/** Keeps the threads equal to the server's. Events only make that quicker. */
export function createReader({call, threads, writing, live}: ChatPorts, tasks: Tasks): Reader {
  const threadOf = (partnerId: string) => threads.get().byPartner[partnerId];

  /** Ends whatever was waiting for these messages. */
  function confirm(partnerId: string, messages: Message[]) {
    const thread = threadOf(partnerId);
    const hadDraft = partnerId in writing.get().drafts;
    writing.actions.confirmed({partnerId, messages, shownUpTo: thread ? newestSeq(thread) : 0});
    const draftHadArrived = hadDraft && !(partnerId in writing.get().drafts);
    if (draftHadArrived) live.actions.setbackChanged({partnerId, error: null});

    const typingAfter = live.get().typing[partnerId] ?? Infinity;
    if (messages.some(({senderId, seq}) => senderId === partnerId && seq > typingAfter)) {
      live.actions.typingChanged({partnerId, after: null});
    }
  }

  /** Follows up on whatever a fresh summary shows to be missing on either side. */
  function reconcile(partnerId: string) {
    const thread = threadOf(partnerId);
    if (!thread?.conversation) return;
    confirm(partnerId, [thread.conversation.lastMessage]);
    if (isBehind(thread)) void fillHistory(partnerId);
    if (thread.seenSeq > thread.conversation.readSeq) reportSeen(partnerId);
  }

  async function loadPage(
    partnerId: string,
    id: string,
    query: {after?: number; cursor?: string; limit?: number},
  ) {
    const {data, error} = await call(listMessages, {params: {id}, query});
    if (error) return error;
    threads.actions.pageLoaded({partnerId, page: data.items});
    confirm(partnerId, data.items);
  }

  function fillHistory(partnerId: string) {
    return tasks.run(TASKS.newer(partnerId), async () => {
      const thread = threadOf(partnerId);
      if (!thread?.conversation) return;
      const {id} = thread.conversation;
      if (isShort(thread)) return loadPage(partnerId, id, {});
      if (isBehind(thread)) return loadPage(partnerId, id, {after: newestSeq(thread)});
    });
  }

  function reportSeen(partnerId: string) {
    void tasks.run(TASKS.read(partnerId), async () => {
      const {conversation, seenSeq: seq = 0} = threadOf(partnerId) ?? {};
      if (!conversation || seq <= conversation.readSeq) return;
      return (await call(markRead, {params: {id: conversation.id}, body: {seq}})).error;
    });
  }

  function refreshThread(partnerId: string) {
    return tasks.run(TASKS.thread(partnerId), async () => {
      const {data, error} = await call(getThread, {params: {userId: partnerId}});
      if (error) return error;
      threads.actions.threadLoaded(data);
      reconcile(partnerId);
    });
  }

  function refreshList() {
    return tasks.run(TASKS.list, async () => {
      const asOf: Record<string, number> = {};
      for (const [partnerId, {conversation}] of Object.entries(threads.get().byPartner)) {
        if (conversation) asOf[partnerId] = conversation.lastMessage.seq;
      }
      const {data, error} = await call(listConversations, {});
      if (error) return error;
      threads.actions.listRefreshed({page: data, asOf});
      for (const {partner} of data.items) reconcile(partner.userId);
    });
  }

  return {
    refreshList,
    refreshThread,
    fillHistory,

    extendList: () =>
      tasks.run(TASKS.moreOfList, async () => {
        const cursor = threads.get().list?.nextCursor;
        if (!cursor) return;
        const {data, error} = await call(listConversations, {query: {cursor}});
        if (error) return error;
        // After a refresh, this page would no longer follow the last one shown.
        if (threads.get().list?.nextCursor !== cursor) return;
        threads.actions.listExtended(data);
        for (const {partner} of data.items) reconcile(partner.userId);
      }),

    loadOlder: partnerId =>
      tasks.run(TASKS.older(partnerId), async () => {
        const thread = threadOf(partnerId);
        if (!thread?.conversation || oldestSeq(thread) <= 1 || isShort(thread)) return;
        const cursor = cursorBefore(oldestSeq(thread));
        return loadPage(partnerId, thread.conversation.id, {cursor, limit: MOST_MESSAGES_PER_PAGE});
      }),

    receive(partnerId, message) {
      threads.actions.messageArrived({partnerId, message});
      confirm(partnerId, [message]);
      const thread = threadOf(partnerId);
      if (!thread?.listed) void refreshList();
      else if (isBehind(thread)) void refreshThread(partnerId);
    },

    markSeen(partnerId, seq) {
      threads.actions.seen({partnerId, seq});
      reportSeen(partnerId);
    },
  };
}
