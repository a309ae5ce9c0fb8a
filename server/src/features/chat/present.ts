import {messageContent, TRAITS} from '#contract/chat/content';
import type {Message} from '#contract/chat/views';
import type {Db} from '../../services/database/database.ts';
import {say} from '../../services/say.ts';
import type {StoredMessage} from './tables.ts';

export function presentMessage(message: StoredMessage, viewerId: string): Message {
  const {id, conversationId, seq, senderId, kind, text, dateId} = message;
  const isOwn = senderId === viewerId;
  return {
    id,
    conversationId,
    seq,
    senderId,
    content: messageContent.parse(message),
    kind: TRAITS[kind].basicKind,
    text,
    dateId,
    clientId: isOwn ? message.clientId : null,
    // A scammer who saw the warning would learn which words to avoid.
    warning: isOwn ? null : message.warning,
    folded: (!isOwn && message.folded) || undefined,
    sentAt: message.sentAt.toISOString(),
    readAt: message.readAt?.toISOString() ?? null,
  };
}

/** For what a list of conversations is drawn from. A client that reads only `text` cannot fold it. */
export async function presentPreview(
  db: Db,
  stored: StoredMessage,
  viewerId: string,
): Promise<Message> {
  const message = presentMessage(stored, viewerId);
  if (!message.folded || message.text === null) return message;
  const {language} = await db
    .selectFrom('users')
    .select('language')
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow();
  return {...message, text: say('requests:hiddenPreview', language ?? 'en')};
}
