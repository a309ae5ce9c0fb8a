import {createSlice} from '@reduxjs/toolkit';
import type {Message} from '#contract/chat/views';
import type {About} from './threadsSlice';

interface Draft {
  text: string;
  /** Set when this very text may already have reached the server, so sending it again is safe. */
  clientId: string | null;
}

/** A message that the member sent and that is not among the thread's messages yet. */
export interface Outgoing {
  clientId: string;
  text: string;
  status: 'sending' | 'sent' | 'failed';
  /** Known once it is `sent`. */
  seq: number | null;
}

/** The member's own words that the server may not have, by partner. */
export interface WritingState {
  drafts: Record<string, Draft>;
  outboxes: Record<string, Outgoing[]>;
}

function removeFromOutbox(state: WritingState, partnerId: string, isIt: (o: Outgoing) => boolean) {
  const outbox = state.outboxes[partnerId] ?? [];
  const removed = outbox.filter(isIt);
  if (removed.length === outbox.length) delete state.outboxes[partnerId];
  else if (removed.length > 0) state.outboxes[partnerId] = outbox.filter(item => !isIt(item));
  return removed;
}

function returnToComposer(state: WritingState, partnerId: string, isIt: (o: Outgoing) => boolean) {
  const returned = removeFromOutbox(state, partnerId, isIt);
  if (returned.length === 0) return;
  const typedSince = state.drafts[partnerId];
  const parts: Draft[] = typedSince ? [...returned, typedSince] : returned;
  state.drafts[partnerId] = {
    text: parts.map(({text}) => text).join('\n'),
    clientId: parts.length === 1 ? (parts[0]?.clientId ?? null) : null,
  };
}

function changeStatus(outbox: Outgoing[] = [], from: Outgoing['status'], to: Outgoing['status']) {
  for (const outgoing of outbox) if (outgoing.status === from) outgoing.status = to;
}

export const isSending = ({status}: Outgoing): boolean => status === 'sending';

const initialState: WritingState = {drafts: {}, outboxes: {}};

export const writingSlice = createSlice({
  name: 'chatWriting',
  initialState,
  reducers: {
    typed(state, {payload: {partnerId, text}}: About<{text: string}>) {
      if (text === '') delete state.drafts[partnerId];
      else state.drafts[partnerId] = {text, clientId: null};
    },
    /** What had failed goes again first, or this would overtake it. */
    submitted(state, {payload: {partnerId, ...sent}}: About<{clientId: string; text: string}>) {
      changeStatus(state.outboxes[partnerId], 'failed', 'sending');
      (state.outboxes[partnerId] ??= []).push({...sent, status: 'sending', seq: null});
      delete state.drafts[partnerId];
    },
    /** The server holds these messages, even those whose request seemed to fail. */
    confirmed(state, {payload}: About<{messages: Message[]; shownUpTo: number}>) {
      const {partnerId, messages, shownUpTo} = payload;
      for (const {clientId, seq} of messages) {
        if (clientId === null) continue;
        if (state.drafts[partnerId]?.clientId === clientId) delete state.drafts[partnerId];
        const outgoing = state.outboxes[partnerId]?.find(item => item.clientId === clientId);
        if (outgoing) Object.assign(outgoing, {status: 'sent', seq});
      }
      removeFromOutbox(state, partnerId, ({seq}) => seq !== null && seq <= shownUpTo);
    },
    returned(state, {payload: {partnerId}}: About) {
      returnToComposer(state, partnerId, isSending);
    },
    /** What waits behind a failed message fails with it, or it would overtake it. */
    failed(state, {payload: {partnerId}}: About) {
      changeStatus(state.outboxes[partnerId], 'sending', 'failed');
    },
    /** Nothing is sent after a restart unless the member asks again. */
    interrupted(state) {
      for (const outbox of Object.values(state.outboxes)) changeStatus(outbox, 'sending', 'failed');
    },
    retried(state, {payload: {partnerId}}: About) {
      changeStatus(state.outboxes[partnerId], 'failed', 'sending');
    },
    takenBack(state, {payload: {partnerId, clientId}}: About<{clientId: string}>) {
      returnToComposer(state, partnerId, item => item.clientId === clientId);
    },
  },
});
