import type * as z from 'zod';
import type {sendMessage} from '#contract/chat/endpoints';
import type {Message} from '#contract/chat/views';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {messageSent, notificationRequested} from '../signals.ts';
import {appendEntry, type Appended, type Entry} from './appendEntry.ts';

/** Appends what a member wrote, and tells the recipient of a new message. */
export async function sendWords(tx: Tx, deps: Deps, entry: Entry): Promise<Appended> {
  const appended = await appendEntry(tx, deps, entry);
  if (appended.repeated) return appended;

  const {senderId, recipientId, words} = entry;
  const {id, conversationId, seq} = appended.message;
  await deps.emit(tx, messageSent, {
    senderId,
    recipientId,
    conversationId,
    text: words,
    opener: seq === 1,
  });
  if (appended.quiet) return appended;

  await deps.emit(tx, notificationRequested, {
    userId: recipientId,
    kind: 'messages',
    key: `message:${id}`,
    text: 'server/chat:push',
    aboutId: senderId,
    link: `/messages/${senderId}`,
  });
  return appended;
}

export async function sendText(
  deps: Deps,
  senderId: string,
  {text, ...envelope}: z.infer<typeof sendMessage.body>,
): Promise<Message> {
  const entry: Entry = {...envelope, senderId, content: {kind: 'text', text}, words: text};
  const {message} = await deps.db.transaction().execute(tx => sendWords(tx, deps, entry));
  return message;
}
