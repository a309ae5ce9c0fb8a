import {randomUUID} from 'node:crypto';
import type {MessageContent} from '#contract/chat/content';
import {chatErrors} from '#contract/chat/errors';
import type {Message} from '#contract/chat/views';
import {requestsChanged} from '#contract/requests/endpoints';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {isWithinPreferences} from '../ranking/index.ts';
import {shouldFold} from '../requests/index.ts';
import {scamWarningOf} from '../scams/index.ts';
import {lockMembers} from '../users/index.ts';
import {welcome} from './acceptance.ts';
import {readFacts, refusalOf, type Facts, type WrittenInto} from './mayWrite.ts';
import {pairOf, sideOf} from './pair.ts';
import {presentMessage} from './present.ts';
import {findByClientId, writeMessage} from './writeMessage.ts';

export interface Entry {
  senderId: string;
  recipientId: string;
  clientId: string;
  content: MessageContent;
  /** Whatever the sender typed into it, which is checked for links, scams and abuse. */
  words: string;
  askIfOffensive?: boolean;
  /** `content` does not show the words yet, so a warning about them is left to the caller. */
  isSealed?: boolean;
  /** The recipient's sealed words, which go in just before this entry. */
  unseals?: {content: MessageContent; warning: Message['warning']; folded: boolean};
}

export interface Appended {
  message: Message;
  /** What the recipient is warned of in a new entry. The sender is never told. */
  warning?: Message['warning'];
  folded?: boolean;
  /** The client id had been used already: this is the earlier message, and nothing was written. */
  repeated: boolean;
  /** The entry must cause no push or mail. */
  quiet: boolean;
}

async function startConversation(
  tx: Tx,
  {senderId, recipientId}: Entry,
  {door}: Facts,
  now: Date,
): Promise<WrittenInto> {
  const conversation = {
    id: randomUUID(),
    lastSeq: 0,
    lastMessageAt: now,
    closedBy: null,
    requestedOf: door?.isOpen ? null : recipientId,
    requestEntries: 0,
  };
  const row = {
    ...conversation,
    ...pairOf(senderId, recipientId),
    [`archived${sideOf(recipientId, senderId)}`]: !door?.isOpen && !!door?.passed,
    startedBy: senderId,
    startedAt: now,
  };
  await tx.insertInto('conversations').values(row).execute();
  return {...conversation, muted: false};
}

/** A request notifies once, and only of someone whom its recipient is looking for. */
async function isRequestNews(tx: Tx, {senderId, recipientId}: Entry, {door}: Facts, now: Date) {
  return !!door && (await isWithinPreferences(tx, recipientId, senderId, now)) && !door.passed;
}

/** Gives the conversation as it then stands. */
async function unseal(
  tx: Tx,
  deps: Deps,
  conversation: WrittenInto,
  entry: Entry,
): Promise<WrittenInto> {
  if (!entry.unseals) return conversation;
  const theirs = {...entry.unseals, senderId: entry.recipientId, recipientId: entry.senderId};
  // If it was a request, this entry has just accepted it.
  const {seq, sentAt} = await writeMessage(
    tx,
    deps,
    {...conversation, requestedOf: null},
    {...theirs, wasSealed: true},
  );
  return {...conversation, lastSeq: seq, lastMessageAt: sentAt};
}

/**
 * The one way for a member to write: locks the two members, checks, stores and delivers. A block,
 * suspension or deletion takes the same lock, so it comes wholly before or after.
 */
export async function appendEntry(tx: Tx, deps: Deps, entry: Entry): Promise<Appended> {
  const {senderId, recipientId, clientId, content, words} = entry;
  await lockMembers(tx, senderId, recipientId);
  const now = deps.clock.now();
  const facts = await readFacts(tx, entry, now);

  // A retry gets its first answer, even if the message would be refused by now.
  const earlier = await findByClientId(tx, senderId, clientId);
  if (earlier?.kind === content.kind && earlier.conversationId === facts.conversation?.id) {
    return {message: presentMessage(earlier, senderId), repeated: true, quiet: true};
  }
  const refusal = refusalOf(entry, facts) ?? (earlier && new Refusal(chatErrors.client_id_reused));
  if (refusal) throw refusal;

  const conversation = facts.conversation ?? (await startConversation(tx, entry, facts, now));
  if (conversation.requestedOf === senderId) await welcome(tx, deps, senderId, recipientId);
  const isRequest = conversation.requestedOf === recipientId;
  const folded = isRequest && (await shouldFold(tx, entry));
  const warning = scamWarningOf(words, {earlierMessages: conversation.lastSeq});
  const end = await unseal(tx, deps, conversation, entry);
  const stored = await writeMessage(tx, deps, end, {
    ...entry,
    warning: entry.isSealed ? null : warning,
    folded,
  });
  if (isRequest) await deps.events.publish(tx, [recipientId], requestsChanged, {});

  const isNews = isRequest ? await isRequestNews(tx, entry, facts, now) : !conversation.muted;
  const quiet = !isNews || folded || facts.profileStatus !== 'approved';
  return {message: presentMessage(stored, senderId), warning, folded, repeated: false, quiet};
}
