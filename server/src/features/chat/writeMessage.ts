import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {delivery} from './delivery/index.ts';
import type {StoredMessage} from './tables.ts';

export interface LockedConversation {
  id: string;
  lastSeq: number;
  lastMessageAt: Date;
  closedBy: string | null;
}

export type NewMessage = Pick<StoredMessage, 'senderId' | 'clientId' | 'kind'> &
  Partial<Pick<StoredMessage, 'text' | 'dateId' | 'warning'>> & {recipientId: string};

/**
 * Stores the conversation's next message and has it delivered on commit. Gives null, having
 * changed nothing, if the sender has used this client id before.
 */
export async function writeMessage(
  tx: Tx,
  deps: Deps,
  conversation: LockedConversation,
  {recipientId, ...given}: NewMessage,
): Promise<StoredMessage | null> {
  const now = deps.clock.now();
  const message: StoredMessage = {
    text: null,
    dateId: null,
    warning: null,
    ...given,
    id: randomUUID(),
    conversationId: conversation.id,
    seq: conversation.lastSeq + 1,
    // Another server's clock may be ahead, and times must not run backwards in a conversation.
    sentAt: now > conversation.lastMessageAt ? now : conversation.lastMessageAt,
    readAt: null,
  };
  const {id, conversationId, seq, senderId, clientId, kind, text, dateId, warning, sentAt} =
    message;
  const isEvent = kind === 'closed' || kind === 'reopened';

  const {rows} = await sql`
    with stored as (
      insert into messages
        (conversation_id, seq, id, sender_id, client_id, kind, text, date_id, warning, sent_at)
      values (${conversationId}, ${seq}, ${id}, ${senderId}, ${clientId}, ${kind}, ${text},
        ${dateId}, ${warning}, ${sentAt})
      on conflict (sender_id, client_id) do nothing
      returning seq, sender_id, sent_at, ${!isEvent}::boolean as counts
    ), acquainted as (
      insert into acquaintances (owner_id, target_id, via)
      select sender_id, ${recipientId}, 'wrote' from stored where counts
      on conflict do nothing
    )
    update conversations set
      last_seq = seq,
      last_message_at = sent_at,
      closed_by = ${kind === 'closed' ? senderId : null},
      unread_a = unread_a + (counts and member_a <> sender_id)::int,
      unread_b = unread_b + (counts and member_b <> sender_id)::int
    from stored where id = ${conversationId}
    returning seq`.execute(tx);
  if (rows.length === 0) return null;

  await deps.use(delivery).dispatch(tx, message, recipientId);
  return message;
}
