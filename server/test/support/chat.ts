import {randomUUID} from 'node:crypto';
import {listConversations, listMessages, sendMessage} from '#contract/chat/endpoints';
import type {Conversation, Message} from '#contract/chat/views';
import type {Client} from '../../inProcess/client.ts';

export function say(
  from: Client,
  to: {id: string},
  text: string,
  clientId: string = randomUUID(),
): Promise<Message> {
  return from.call(sendMessage, {body: {recipientId: to.id, clientId, text}});
}

export async function conversationsOf(member: Client): Promise<Conversation[]> {
  return (await member.call(listConversations)).items;
}

/** The whole conversation, oldest first. */
export async function historyOf(member: Client, id: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(listMessages, {params: {id}, query: {cursor}});
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}
