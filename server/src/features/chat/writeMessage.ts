import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {awaitsReading, TRAITS, type MessageContent} from '#contract/chat/content';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {delivery} from './delivery/index.ts';
import {sideOf} from './pair.ts';
import type {StoredMessage} from './tables.ts';

/** As read after both of its members were locked. */
export interface LockedConversation {
  id: string;
  lastSeq: number;
  lastMessageAt: Date;
  closedBy: string | null;
  requestedOf: string | null;
}

interface NewMessage extends Partial<Pick<StoredMessage, 'clientId' | 'warning' | 'folded'>> {
  senderId: string;
  recipientId: string;
  content: MessageContent;
  /** Its sender wrote it earlier, and may have archived the conversation since. */
  wasSealed?: boolean;
}

/** Stores the conversation's next line and has it delivered on commit. */
export async function writeMessage(
  tx: Tx,
  deps: Deps,
  {id, lastSeq, lastMessageAt, requestedOf}: LockedConversation,
  {senderId, recipientId, content, clientId = randomUUID(), warning, folded, wasSealed}: NewMessage,
): Promise<StoredMessage> {
  const {isMessage, closes} = TRAITS[content.kind];
  const seq = lastSeq + 1;
  // Another server's clock may be ahead, and times must not run backwards in a conversation.
  const sentAt = new Date(Math.max(deps.clock.now().getTime(), lastMessageAt.getTime()));
  const message = await tx
    .insertInto('messages')
    .values({
      ...content,
      id: randomUUID(),
      conversationId: id,
      seq,
      senderId,
      clientId,
      warning,
      folded,
      sentAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const unreadFor = (isSender: boolean) =>
    Number(awaitsReading(content.kind, isSender ? 'sender' : 'recipient'));
  const [own, theirs] = [sideOf(senderId, recipientId), sideOf(recipientId, senderId)];
  const isRequest = requestedOf === recipientId;
  // News brings a conversation back from the archive, unless it is muted or still a request.
  const staysArchived = unreadFor(false) && !isRequest ? sql.ref(`muted${theirs}`) : sql`true`;
  await tx
    .updateTable('conversations')
    .set(eb => ({
      lastSeq: seq,
      lastMessageAt: sentAt,
      closedBy: closes ? senderId : null,
      unreadA: eb('unreadA', '+', unreadFor(senderId < recipientId)),
      unreadB: eb('unreadB', '+', unreadFor(senderId > recipientId)),
      requestEntries: eb('requestEntries', '+', Number(isMessage && isRequest)),
      [`archived${theirs}`]: sql`${sql.ref(`archived${theirs}`)} and ${staysArchived}`,
      ...(isMessage && !wasSealed && {[`archived${own}`]: false}),
    }))
    .where('id', '=', id)
    .execute();
  if (isMessage) await revealTo(tx, senderId, recipientId, 'wrote');

  await deps.use(delivery).dispatch(tx, message, recipientId);
  return message;
}

/** Whoever is written to, or has their date accepted, can see that member even in incognito. */
export async function revealTo(
  tx: Tx,
  ownerId: string,
  targetId: string,
  via: 'wrote' | 'accepted',
): Promise<void> {
  await tx
    .insertInto('acquaintances')
    .values({ownerId, targetId, via})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function findByClientId(
  tx: Tx,
  senderId: string,
  clientId: string,
): Promise<StoredMessage | undefined> {
  return tx
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}
