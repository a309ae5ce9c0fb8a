import type {DateNews} from '#contract/chat/content';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {lockConversation} from './lockConversation.ts';
import {findByClientId, writeMessage} from './writeMessage.ts';

interface News {
  conversationId: string;
  senderId: string;
  content: DateNews;
  /** Makes a repeated call write nothing. */
  clientId?: string;
}

/** Needs no Premium, and passes a closure or a block: nobody should travel to a date that is off. */
export async function appendDateNews(
  tx: Tx,
  deps: Deps,
  {conversationId, ...news}: News,
): Promise<void> {
  const {senderId, clientId} = news;
  const conversation = await lockConversation(tx, senderId, conversationId);
  if (clientId && (await findByClientId(tx, senderId, clientId))) return;

  const {partnerId, closedBy} = conversation;
  const {seq, sentAt} = await writeMessage(tx, deps, conversation, {
    ...news,
    recipientId: partnerId,
  });
  if (!closedBy) return;
  await writeMessage(
    tx,
    deps,
    {...conversation, lastSeq: seq, lastMessageAt: sentAt},
    {
      senderId: closedBy,
      recipientId: closedBy === senderId ? partnerId : senderId,
      content: {kind: 'still_closed'},
    },
  );
}
