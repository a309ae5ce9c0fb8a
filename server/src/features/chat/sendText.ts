import type * as z from 'zod';
import type {sendMessage} from '#contract/chat/endpoints';
import type {Message} from '#contract/chat/views';
import type {Deps} from '../../services/deps.ts';
import {messageSent, notificationRequested} from '../signals.ts';
import {appendEntry} from './appendEntry.ts';

export function sendText(
  deps: Deps,
  senderId: string,
  {text, ...envelope}: z.infer<typeof sendMessage.body>,
): Promise<Message> {
  const {recipientId} = envelope;
  return deps.db.transaction().execute(async tx => {
    const {message, repeated, quiet} = await appendEntry(tx, deps, {
      ...envelope,
      senderId,
      content: {kind: 'text', text},
      words: text,
    });
    if (repeated) return message;

    const {id, conversationId, seq} = message;
    await deps.emit(tx, messageSent, {
      senderId,
      recipientId,
      conversationId,
      text,
      opener: seq === 1,
    });
    if (quiet) return message;

    await deps.emit(tx, notificationRequested, {
      userId: recipientId,
      kind: 'messages',
      key: `message:${id}`,
      text: 'server/chat:push',
      aboutId: senderId,
      link: `/messages/${senderId}`,
    });
    return message;
  });
}
