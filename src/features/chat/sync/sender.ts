import {sendMessage} from '#contract/chat/endpoints';
import {cleanText} from '#contract/common/text';
import {requestErrors} from '#contract/requests/errors';
import type {ApiError} from '../../../services/http/types';
import {isSending} from '../state/writingSlice';
import {isInconclusive, type ChatPorts} from './ports';
import type {Reader} from './reader';

export interface Sender {
  /** Sends the draft. Resolves when the outbox has nothing left to send. */
  send(partnerId: string): Promise<void>;
  /** Sends the failed messages again, in their order. */
  retry(partnerId: string): Promise<void>;
  /** Moves a failed message back to the composer. */
  takeBack(partnerId: string, clientId: string): void;
}

/** One request at a time for each partner, so that messages are stored in the order written. */
export function createSender(ports: ChatPorts, reader: Reader): Sender {
  const {call, threads, writing, live, randomId, onFirstMessage} = ports;
  const turns = new Map<string, Promise<void>>();
  /** A refused text keeps its client id until it is edited, so its writer is asked once. */
  const asked = new Set<string>();
  const outboxOf = (partnerId: string) => writing.get().outboxes[partnerId] ?? [];

  function giveUp(partnerId: string, error: ApiError) {
    const unsent = outboxOf(partnerId).filter(({status}) => status !== 'sent');
    const composerIsFree = unsent.length === 1 && !writing.get().drafts[partnerId];
    const isRefusal = !isInconclusive(error);
    if (isRefusal || (error.code === 'offline' && composerIsFree)) {
      writing.actions.returned({partnerId});
      live.actions.setbackChanged({partnerId, error});
    } else {
      writing.actions.failed({partnerId});
    }
    if (isRefusal) void reader.refreshThread(partnerId);
  }

  async function emptyOutbox(partnerId: string) {
    for (let next; (next = outboxOf(partnerId).find(isSending));) {
      const {clientId, text} = next;
      const {data, error} = await call(sendMessage, {
        body: {recipientId: partnerId, clientId, text, askIfOffensive: !asked.has(clientId)},
      });
      if (error?.code === requestErrors.may_offend.code) asked.add(clientId);
      // The socket may have confirmed it while its own response was being lost.
      const isOpen = outboxOf(partnerId).some(
        item => item.clientId === clientId && isSending(item),
      );
      if (data) reader.receive(partnerId, data);
      else if (isOpen) giveUp(partnerId, error);
      const messages = threads.get().byPartner[partnerId]?.messages ?? [];
      const own = messages.filter(({senderId}) => senderId !== partnerId);
      if (data && own.length <= 1) onFirstMessage?.(partnerId);
    }
  }

  function flush(partnerId: string) {
    const run = () => emptyOutbox(partnerId);
    const turn = turns.get(partnerId)?.then(run, run) ?? run();
    turns.set(partnerId, turn);
    return turn;
  }

  return {
    async send(partnerId) {
      const draft = writing.get().drafts[partnerId];
      if (!draft) return;
      const clientId = draft.clientId ?? randomId();
      writing.actions.submitted({partnerId, clientId, text: cleanText(draft.text)});
      live.actions.setbackChanged({partnerId, error: null});
      await flush(partnerId);
    },
    retry(partnerId) {
      writing.actions.retried({partnerId});
      return flush(partnerId);
    },
    takeBack: (partnerId, clientId) => void writing.actions.takenBack({partnerId, clientId}),
  };
}
