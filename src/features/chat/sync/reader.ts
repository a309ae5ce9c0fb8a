import {getThread, listConversations, listMessages, markRead} from '#contract/chat/endpoints';
import {cursorBefore, MOST_MESSAGES_PER_PAGE} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';
import {commonErrors} from '#contract/common/errors';
import {folderOf, isBehind, isShort, lacksUnread, newestSeq, oldestSeq} from '../state/thread';
import {MOST_KEPT_THREADS, type ListPage} from '../state/threadsSlice';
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
  /** Reads the list on until every unread conversation is at hand, or as many as a device keeps. */
  reachUnread(): Promise<void>;
  refreshThread(partnerId: string): Promise<void>;
  /** Leaves a short history to `fillHistory`, which runs whenever a conversation is shown. */
  loadOlder(partnerId: string): Promise<void>;
  /** Fetches what the thread's history lacks: the newest messages, a full first page, the unread. */
  fillHistory(partnerId: string): Promise<void>;
  receive(partnerId: string, message: Message): void;
  markSeen(partnerId: string, seq: number): void;
}

/** Keeps the threads equal to the server's. Events only make that quicker. */
export function createReader({call, threads, writing, live}: ChatPorts, tasks: Tasks): Reader {
  let wantsMoreOfList = false;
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
    if (isBehind(thread) || lacksUnread(thread)) void fillHistory(partnerId);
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

  async function loadNewest(partnerId: string) {
    const thread = threadOf(partnerId);
    if (!thread?.conversation) return;
    const {id} = thread.conversation;
    if (isShort(thread)) return loadPage(partnerId, id, {});
    if (isBehind(thread)) return loadPage(partnerId, id, {after: newestSeq(thread)});
  }

  async function loadUnread(partnerId: string) {
    const thread = threadOf(partnerId);
    if (!thread?.conversation || !lacksUnread(thread)) return;
    const {id, readSeq: after} = thread.conversation;
    const limit = MOST_MESSAGES_PER_PAGE - thread.messages.length;
    if (limit > 0)
      return loadPage(partnerId, id, {cursor: cursorBefore(oldestSeq(thread)), after, limit});
  }

  function fillHistory(partnerId: string) {
    return tasks.run(
      TASKS.newer(partnerId),
      async () => (await loadNewest(partnerId)) ?? loadUnread(partnerId),
    );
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
      const wasUnavailable = live.get().setbacks[partnerId]?.code === commonErrors.unavailable.code;
      if (wasUnavailable && data.partnerCanReply !== null)
        live.actions.setbackChanged({partnerId, error: null});
      reconcile(partnerId);
    });
  }

  function loadList(cursor?: string) {
    return call(listConversations, {query: {folder: 'inbox', ...(cursor && {cursor})}});
  }

  function rowsWanted() {
    const listed = Object.values(threads.get().byPartner).filter(
      thread => thread.listed && folderOf(thread) === 'inbox',
    );
    return listed.length + Number(wantsMoreOfList);
  }

  /** Reads the list as far down as it was loaded, so that the member keeps their place. */
  function refreshList() {
    return tasks.run(TASKS.list, async () => {
      const asOf: Record<string, number> = {};
      for (const [partnerId, {conversation}] of Object.entries(threads.get().byPartner)) {
        if (conversation) asOf[partnerId] = conversation.lastMessage.seq;
      }
      const pages: ListPage[] = [];
      const rows = () => pages.flatMap(({items}) => items);
      let cursor: string | undefined;
      do {
        const {data, error} = await loadList(cursor);
        if (error) return error;
        pages.push(data);
        cursor = data.nextCursor ?? undefined;
      } while (cursor && rows().length < rowsWanted());
      wantsMoreOfList = false;
      threads.actions.listRefreshed({pages, asOf});
      const requests = pages[0]?.requests?.items ?? [];
      for (const {partner} of [...rows(), ...requests]) reconcile(partner.userId);
    });
  }

  /** A list asks only once when its end is reached, so the wish waits for a refresh that works. */
  async function extendByRefresh(): Promise<undefined> {
    wantsMoreOfList = true;
    await refreshList();
  }

  function extendList() {
    return tasks.run(TASKS.moreOfList, async () => {
      const {nextCursor: cursor, isFresh} = threads.get().list ?? {};
      if (!isFresh) return extendByRefresh();
      if (!cursor) return;
      const {data, error} = await loadList(cursor);
      if (error) return error;
      // After a refresh, this page would no longer follow the last one shown.
      if (threads.get().list?.nextCursor !== cursor) return extendByRefresh();
      threads.actions.listExtended(data);
      for (const {partner} of data.items) reconcile(partner.userId);
    });
  }

  async function reachUnread(reached?: string): Promise<void> {
    const {nextCursor, unreadPartnerIds = []} = threads.get().list ?? {};
    const isAtHand = unreadPartnerIds.every(partnerId => threadOf(partnerId)?.listed);
    if (isAtHand || !nextCursor || nextCursor === reached || rowsWanted() >= MOST_KEPT_THREADS)
      return;
    await extendList();
    await reachUnread(nextCursor);
  }

  return {
    refreshList,
    extendList,
    reachUnread,
    refreshThread,
    fillHistory,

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
      // A message may have begun a request, used up an entry of one, or ended it.
      const {isRequest, archived} = thread?.conversation ?? {};
      if (!thread?.listed || message.seq === 1 || isRequest || archived) void refreshList();
      if (thread?.listed && isBehind(thread)) void refreshThread(partnerId);
    },

    markSeen(partnerId, seq) {
      threads.actions.seen({partnerId, seq});
      reportSeen(partnerId);
    },
  };
}
