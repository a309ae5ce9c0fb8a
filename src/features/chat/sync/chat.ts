import {closeConversation, getDelivery, reopenConversation} from '#contract/chat/endpoints';
import {
  conversationChanged,
  conversationRead,
  messageAdded,
  partnerTyping,
} from '#contract/chat/events';
import {mayHaveMissed, socketReady} from '#contract/socket/frames';
import type {ApiError} from '../../../services/http/types';
import {linkToTencent} from '../../../services/tencent/link';
import type {TencentLink} from '../../../services/tencent/types';
import type {ChatPorts} from './ports';
import {createReader, type Reader} from './reader';
import {createSender, type Sender} from './sender';
import {createTasks} from './tasks';

const SAY_TYPING_EVERY_MS = 3_000;
const SHOW_TYPING_FOR_MS = 5_000;

export interface Chat
  extends
    Sender,
    Pick<Reader, 'refreshList' | 'extendList' | 'refreshThread' | 'loadOlder' | 'markSeen'> {
  /** Follows the socket, and Tencent Cloud Chat if it is in use. Returns a way to stop. */
  start(): () => void;
  /** Takes Tencent's connection back from another device. */
  reclaimDelivery(): void;
  /** Reads whatever may have been missed. */
  catchUp(): Promise<void>;
  /** Rereads the shown conversations that events cannot keep true. */
  poll(): Promise<void>;
  /** Keeps a conversation fresh while it is shown. Returns a way to leave it. */
  enter(partnerId: string): () => void;
  type(partnerId: string, text: string): void;
  /** Puts a text in the composer, after whatever is already there. */
  suggest(partnerId: string, text: string): void;
  dismissSetback(partnerId: string): void;
  /** Gives the error that stopped it, if one did. */
  setClosed(partnerId: string, closed: boolean): Promise<ApiError | undefined>;
}

export function createChat(ports: ChatPorts): Chat {
  const {call, socket, threads, writing, live} = ports;
  const tasks = createTasks(ports);
  const reader = createReader(ports, tasks);
  const shown: string[] = [];
  const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let tencent: TencentLink | undefined;
  let caughtUpAt = 0;
  let saidTyping = {partnerId: '', at: 0};

  function showTyping(partnerId: string, typing: boolean) {
    clearTimeout(typingTimers.get(partnerId));
    const lastSeq = threads.get().byPartner[partnerId]?.conversation?.lastMessage.seq ?? 0;
    live.actions.typingChanged({partnerId, after: typing ? lastSeq : null});
    if (!typing) return;
    const timer = setTimeout(() => showTyping(partnerId, false), SHOW_TYPING_FOR_MS);
    typingTimers.set(partnerId, timer);
  }

  function dismissSetback(partnerId: string) {
    live.actions.setbackChanged({partnerId, error: null});
  }

  async function load(partnerId: string) {
    await Promise.all([reader.refreshThread(partnerId), reader.fillHistory(partnerId)]);
    await reader.fillHistory(partnerId);
  }

  /** No event tells a member's partners that they bought Premium. */
  function needsPolling(partnerId: string) {
    return !socket.isReady() || threads.get().byPartner[partnerId]?.partnerCanReply === false;
  }

  async function catchUp() {
    caughtUpAt = Date.now();
    await Promise.all([reader.refreshList().then(() => reader.reachUnread()), ...shown.map(load)]);
  }

  return {
    ...reader,
    ...createSender(ports, reader),
    catchUp,
    dismissSetback,
    poll: async () => void (await Promise.all(shown.filter(needsPolling).map(load))),
    reclaimDelivery: () => tencent?.reconnect(),

    start() {
      caughtUpAt = 0;
      writing.actions.interrupted();
      const link = linkToTencent({
        fetchDelivery: async () => (await call(getDelivery, {})).data,
        loadSdk: ports.loadTencentSdk,
        onActivity: () => void catchUp(),
        onStatus: live.actions.deliveryChanged,
        retryDelayMs: ports.retryDelayMs,
      });
      tencent = link;
      const subscriptions = [
        socket.on(socketReady, ready => {
          if (mayHaveMissed(ready, caughtUpAt)) void catchUp();
        }),
        socket.on(messageAdded, ({partnerId, message}) => reader.receive(partnerId, message)),
        socket.on(conversationRead, threads.actions.readAdvanced),
        socket.on(partnerTyping, ({partnerId}) => showTyping(partnerId, true)),
        socket.on(conversationChanged, ({partnerId}) => {
          void reader.refreshList();
          if (shown.includes(partnerId)) void load(partnerId);
        }),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        for (const partnerId of typingTimers.keys()) showTyping(partnerId, false);
        link.stop();
        tasks.cancelAll();
      };
    },

    enter(partnerId) {
      shown.push(partnerId);
      void load(partnerId);
      return () => {
        shown.splice(shown.indexOf(partnerId), 1);
        if (!shown.includes(partnerId)) threads.actions.left({partnerId});
        dismissSetback(partnerId);
      };
    },

    type(partnerId, text) {
      writing.actions.typed({partnerId, text});
      dismissSetback(partnerId);
      const now = Date.now();
      const isNews =
        saidTyping.partnerId !== partnerId || now - saidTyping.at > SAY_TYPING_EVERY_MS;
      if (!isNews || text === '' || !threads.get().byPartner[partnerId]?.conversation) return;
      saidTyping = {partnerId, at: now};
      socket.send({type: 'typing', data: {partnerId}});
    },

    suggest(partnerId, text) {
      const draft = writing.get().drafts[partnerId]?.text;
      if (draft?.includes(text)) return;
      writing.actions.typed({partnerId, text: draft ? `${draft}\n${text}` : text});
    },

    async setClosed(partnerId, closed) {
      const id = threads.get().byPartner[partnerId]?.conversation?.id;
      if (!id) return;
      const {error} = await call(closed ? closeConversation : reopenConversation, {params: {id}});
      if (!error) dismissSetback(partnerId);
      await reader.refreshThread(partnerId);
      return error;
    },
  };
}
