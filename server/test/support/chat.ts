import {randomUUID} from 'node:crypto';
import {listConversations, listMessages, sendMessage} from '#contract/chat/endpoints';
import type {Conversation, Message} from '#contract/chat/views';
import {likeMember} from '#contract/likes/endpoints';
import {acceptConversation} from '#contract/requests/endpoints';
import type {Client} from '../../inProcess/client.ts';

export function say(
  from: Client,
  to: {id: string},
  text: string,
  clientId: string = randomUUID(),
): Promise<Message> {
  return from.call(sendMessage, {body: {recipientId: to.id, clientId, text}});
}

/** Accepts the request that a message belongs to, so that its sender can write freely. */
export async function accept(
  recipient: Client,
  {conversationId: id}: {conversationId: string},
): Promise<void> {
  await recipient.call(acceptConversation, {params: {id}, body: {}});
}

/** Makes the two a match, so that what either writes is no request. */
export async function pairUp(
  one: Client & {id: string},
  other: Client & {id: string},
): Promise<void> {
  await one.call(likeMember, {params: {userId: other.id}, body: {}});
  await other.call(likeMember, {params: {userId: one.id}, body: {}});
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
