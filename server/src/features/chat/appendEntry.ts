import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {MessageContent} from '#contract/chat/content';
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
import {findByClientId, writeMessage, type LockedConversation} from './writeMessage.ts';

export interface Entry {
  senderId: string;
  recipientId: string;
  clientId: string;
  content: MessageContent;
  /** Whatever the sender typed into it, which is checked for links and scams. */
  words: string;
}

export interface Appended {
  message: Message;
  /** What the recipient is warned of in a new entry. The sender is never told. */
  warning?: Message['warning'];
  /** The client id had been used already: this is the earlier message, and nothing was written. */
  repeated: boolean;
  /** The sender awaits their first approval, so the entry must cause no push or mail. */
  quiet: boolean;
}

interface Facts {
  conversation: LockedConversation | null;
  suspended: boolean;
  recipient: MemberState;
  profileStatus: ProfileStatus | null;
  premium: boolean;
  /** Set only for a first message past the daily limit: when its oldest conversation began. */
  limitedSince: Date | null;
}

async function readFacts(tx: Tx, {senderId, recipientId}: Entry, now: Date): Promise<Facts> {
  const {memberA, memberB} = pairOf(senderId, recipientId);
  type Row = Omit<Facts, 'conversation'> & (LockedConversation | {id: null});
  const {rows} = await sql<Row>`
    select pair.id, last_seq, last_message_at, closed_by, users.status = 'suspended' as suspended,
      ${stateOf(senderId, recipientId)} as recipient,
      ${profileStatusOf(senderId)} as profile_status, ${hasPremiumSql(senderId, now)} as premium,
      (select started_at from conversations
        where pair.id is null and started_by = ${senderId} and started_at > ${later(now, -DAY_MS)}
        order by started_at desc offset ${sql.lit(NEW_CONVERSATIONS_PER_DAY - 1)} limit 1) as limited_since
    from users left join conversations pair on member_a = ${memberA} and member_b = ${memberB}
    where users.id = ${senderId}`.execute(tx);
  const row = rows[0] as Row;
  return {...row, conversation: row.id === null ? null : row};
}

/** In this order, so that nobody is offered Premium for something that it would not allow. */
function refusalOf({senderId, recipientId, words}: Entry, facts: Facts): Refusal | null {
  const {conversation, recipient, profileStatus, premium, limitedSince} = facts;
  if (facts.suspended) return new Refusal(commonErrors.suspended);
  if (senderId === recipientId || !canBeReached(recipient, conversation !== null)) {
    return new Refusal(commonErrors.unavailable);
  }
  if (profileStatus === null) return new Refusal(commonErrors.profile_required);
  if (profileStatus === 'rejected') return new Refusal(chatErrors.profile_rejected);
  if (profileStatus === 'taken_down') return new Refusal(chatErrors.profile_taken_down);
  if (conversation?.closedBy) return new Refusal(chatErrors.conversation_closed);
  if (!premium) return new Refusal(commonErrors.premium_required);

  const hasLink = profileStatus === 'awaiting_approval' && containsLink(words);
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

/**
 * The one way for a member to write: locks the two members, checks, stores and delivers. A block,
 * suspension or deletion takes the same lock, so it comes wholly before or after.
 */
export async function appendEntry(tx: Tx, deps: Deps, entry: Entry): Promise<Appended> {
  const {senderId, recipientId, clientId, content, words} = entry;
  await lockMembers(tx, senderId, recipientId);
  const now = deps.clock.now();
  const facts = await readFacts(tx, entry, now);
  const quiet = facts.profileStatus !== 'approved';

  // A retry gets its first answer, even if the message would be refused by now.
  const earlier = await findByClientId(tx, senderId, clientId);
  if (earlier?.kind === content.kind && earlier.conversationId === facts.conversation?.id) {
    return {message: presentMessage(earlier, senderId), repeated: true, quiet};
  }
  const refusal = refusalOf(entry, facts) ?? (earlier && new Refusal(chatErrors.client_id_reused));
  if (refusal) throw refusal;

  const conversation = facts.conversation ?? (await startConversation(tx, entry, now));
  const warning = scamWarningOf(words, {earlierMessages: conversation.lastSeq});
  const stored = await writeMessage(tx, deps, conversation, {...entry, warning});
  return {message: presentMessage(stored, senderId), warning, repeated: false, quiet};
}
