import type {DateNews} from '#contract/chat/content';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {welcome} from './acceptance.ts';
import {lockConversation} from './lockConversation.ts';
import {hasMuted} from './tidy.ts';
import {findByClientId, writeMessage} from './writeMessage.ts';

interface News {
  conversationId: string;
  senderId: string;
  content: DateNews;
  /** Makes a repeated call write nothing. */
  clientId?: string;
}

/**
 * Needs no Premium, and passes a closure or a block: nobody should travel to a date that is off.
 * It is `quiet` inside a request, which has notified its recipient once already, and when it
 * withdraws a proposal from someone who has muted its sender.
 */
export async function appendDateNews(
  tx: Tx,
  deps: Deps,
  {conversationId, ...news}: News,
): Promise<{quiet: boolean}> {
  const {senderId, clientId} = news;
  const conversation = await lockConversation(tx, senderId, conversationId);
  const {partnerId, closedBy, requestedOf} = conversation;
  const quiet =
    requestedOf === partnerId ||
    (news.content.kind === 'date_withdrawn' && (await hasMuted(tx, partnerId, conversationId)));
  if (clientId && (await findByClientId(tx, senderId, clientId))) return {quiet};

  if (requestedOf === senderId && news.content.kind === 'date_accepted')
    await welcome(tx, deps, senderId, partnerId);
  const {seq, sentAt} = await writeMessage(tx, deps, conversation, {
    ...news,
    recipientId: partnerId,
  });
  if (!closedBy) return {quiet};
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
  return {quiet};
}
