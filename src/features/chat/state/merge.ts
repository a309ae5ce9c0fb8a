import {current, isDraft} from '@reduxjs/toolkit';
import type {Conversation, Message} from '#contract/chat/views';
import {isToRead, joinRuns, newestSeq, type Thread} from './thread';

// Responses and events arrive twice, late and in any order, so each of these only moves forward.
// They change the draft of a thread that a reducer hands them.

// Reading a long history through its draft would wrap every message in a proxy.
function held({messages}: Thread): Message[] {
  return isDraft(messages) ? current(messages) : messages;
}

function advanceSummary(thread: Thread, message: Message) {
  const conversation = (thread.conversation ??= {
    id: message.conversationId,
    lastMessage: {...message, seq: 0},
    unread: 0,
    readSeq: 0,
    partnerReadSeq: 0,
  });
  if (message.seq <= conversation.lastMessage.seq) return;
  conversation.lastMessage = message;
  if (isToRead(thread, message)) conversation.unread += 1;
}

/** A message beyond a gap only marks the thread as behind; it is shown once the gap is fetched. */
export function mergeMessage(thread: Thread, message: Message): void {
  thread.messages = joinRuns(held(thread), [message]) ?? thread.messages;
  // A word that the member has just added folds what is already here.
  if (message.folded)
    thread.messages = held(thread).map(one => (one.seq === message.seq ? message : one));
  advanceSummary(thread, message);
}

/** Takes a page as the server sends it, newest first. One far ahead replaces what was held. */
export function mergePage(thread: Thread, page: Message[]): void {
  const run = [...page].reverse();
  const isAhead = (page[0]?.seq ?? 0) > newestSeq(thread);
  thread.messages = joinRuns(held(thread), run) ?? (isAhead ? run : thread.messages);
  for (const message of run) advanceSummary(thread, message);
}

export function mergeConversation(thread: Thread, {partner, ...fresh}: Conversation): void {
  thread.partner = partner;
  if (partner.state !== 'visible') thread.card = null;
  const known = thread.conversation ?? fresh;
  const {lastMessage, unread} = fresh.lastMessage.seq >= known.lastMessage.seq ? fresh : known;
  thread.conversation = {
    ...fresh,
    ...(known.isRequest === false && {isRequest: false, entriesLeft: null}),
    lastMessage,
    unread,
    readSeq: Math.max(fresh.readSeq, known.readSeq),
    partnerReadSeq: Math.max(fresh.partnerReadSeq, known.partnerReadSeq),
  };
  mergeMessage(thread, fresh.lastMessage);
}
