import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {chatErrors} from '#contract/chat/errors';
import {NEW_CONVERSATIONS_PER_DAY} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';
import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {containsLink, scamWarningOf} from '../scams/index.ts';
import {later} from '../../services/clock.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {hasPremiumSql} from '../billing/index.ts';
import {stateOf, type MemberState} from '../members/index.ts';
import {canBeReached, pairOf, profileStatusOf, type ProfileStatus} from './pair.ts';
import {presentMessage} from './present.ts';
import {writeMessage, type LockedConversation} from './writeMessage.ts';

export interface Entry {
  senderId: string;
  recipientId: string;
  clientId: string;
  /** The caller has locked both members. */
  membersLocked?: boolean;
  /** `typed` is whatever the sender wrote on the card, which is checked like a text. */
  content: {kind: 'text'; text: string} | {kind: 'date'; dateId: string; typed: string[]};
}

export interface Appended {
  message: Message;
  /** The client id had been used already: this is the earlier message, and nothing was written. */
  repeated: boolean;
  /** The sender awaits their first approval, so the entry must cause no push or mail. */
  quiet: boolean;
}

interface Facts {
  conversation: LockedConversation | null;
  recipient: MemberState;
  profileStatus: ProfileStatus | null;
  premium: boolean;
  /** Set only for a first message past the daily limit: when its oldest conversation began. */
  limitedSince: Date | null;
}

async function lockAndRead(tx: Tx, {senderId, recipientId}: Entry, now: Date): Promise<Facts> {
  const {memberA, memberB} = pairOf(senderId, recipientId);
  type Row = Omit<Facts, 'conversation'> & (LockedConversation | {id: null});
  const {rows} = await sql<Row>`
    select locked.*, ${stateOf(senderId, recipientId)} as recipient,
      ${profileStatusOf(senderId)} as profile_status, ${hasPremiumSql(senderId, now)} as premium,
      (select started_at from conversations
        where locked.id is null and started_by = ${senderId} and started_at > ${later(now, -DAY_MS)}
        order by started_at desc offset ${sql.lit(NEW_CONVERSATIONS_PER_DAY - 1)} limit 1) as limited_since
    from (select) as one_row left join (
      select id, last_seq, last_message_at, closed_by from conversations
      where member_a = ${memberA} and member_b = ${memberB} for no key update
    ) as locked on true`.execute(tx);
  const {recipient, profileStatus, premium, limitedSince, ...locked} = rows[0] as Row;
  const conversation = locked.id === null ? null : locked;
  return {recipient, profileStatus, premium, limitedSince, conversation};
}

function wordsOf({content}: Entry): string {
  return content.kind === 'text' ? content.text : content.typed.join('\n');
}

/** In this order, so that nobody is offered Premium for something that it would not allow. */
function refusalOf(entry: Entry, facts: Facts): Refusal | null {
  const {senderId, recipientId} = entry;
  const {conversation, recipient, profileStatus, premium, limitedSince} = facts;
  if (senderId === recipientId || !canBeReached(recipient, conversation !== null)) {
    return new Refusal(commonErrors.unavailable);
  }
  if (profileStatus === null) return new Refusal(commonErrors.profile_required);
  if (profileStatus === 'rejected') return new Refusal(chatErrors.profile_rejected);
  if (profileStatus === 'taken_down') return new Refusal(chatErrors.profile_taken_down);
  if (conversation?.closedBy) return new Refusal(chatErrors.conversation_closed);
  if (!premium) return new Refusal(commonErrors.premium_required);

  const hasLink = profileStatus === 'awaiting_approval' && containsLink(wordsOf(entry));
  if (hasLink) return new Refusal(chatErrors.links_not_allowed);
  return (
    limitedSince &&
    new Refusal(chatErrors.conversation_limit, {retryAt: later(limitedSince, DAY_MS)})
  );
}

async function startConversation(tx: Tx, {senderId, recipientId}: Entry, now: Date) {
  const conversation = {id: randomUUID(), lastSeq: 0, lastMessageAt: now, closedBy: null};
  const row = {
    ...conversation,
    ...pairOf(senderId, recipientId),
    startedBy: senderId,
    startedAt: now,
  };
  await tx.insertInto('conversations').values(row).execute();
  return conversation;
}

async function findEarlier(tx: Tx, {senderId, clientId, content}: Entry, {conversation}: Facts) {
  const earlier = await tx
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  const isSame = earlier?.conversationId === conversation?.id && earlier?.kind === content.kind;
  return isSame ? earlier : undefined;
}

/** The one way into a conversation: checks a text or a date card, stores it and delivers it. */
export async function appendEntry(tx: Tx, deps: Deps, entry: Entry): Promise<Appended> {
  const {senderId, recipientId, clientId, content} = entry;
  const now = deps.clock.now();

  let facts = await lockAndRead(tx, entry, now);
  if (!facts.conversation && !entry.membersLocked && !refusalOf(entry, facts)) {
    // With no conversation to lock, first messages that cross or exceed the limit meet here.
    await lockMembers(tx, senderId, recipientId);
    facts = await lockAndRead(tx, entry, now);
  }
  const quiet = facts.profileStatus !== 'approved';

  const refusal = refusalOf(entry, facts);
  if (!refusal) {
    const conversation = facts.conversation ?? (await startConversation(tx, entry, now));
    const stored = await writeMessage(tx, deps, conversation, {
      senderId,
      recipientId,
      clientId,
      warning: scamWarningOf(wordsOf(entry), {earlierMessages: conversation.lastSeq}),
      ...(content.kind === 'text' ? content : {kind: content.kind, dateId: content.dateId}),
    });
    if (stored) return {message: presentMessage(stored, senderId), repeated: false, quiet};
  }

  // A retry gets its first answer, even if the message would be refused by now.
  const earlier = await findEarlier(tx, entry, facts);
  if (!earlier) throw refusal ?? new Refusal(chatErrors.client_id_reused);
  return {message: presentMessage(earlier, senderId), repeated: true, quiet};
}
