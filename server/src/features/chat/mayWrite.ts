import {sql} from 'kysely';
import {chatErrors} from '#contract/chat/errors';
import {MESSAGES_PER_MINUTE, NEW_CONVERSATIONS_PER_DAY} from '#contract/chat/rules';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {requestErrors} from '#contract/requests/errors';
import {ENTRIES_PER_REQUEST} from '#contract/requests/rules';
import {later} from '../../services/clock.ts';
import type {Tx} from '../../services/database/database.ts';
import {Refusal} from '../../services/refusal.ts';
import {hasPremiumSql} from '../billing/index.ts';
import {stateOf, type MemberState} from '../members/index.ts';
import {findDoor, type Door} from '../requests/index.ts';
import {containsLink} from '../scams/index.ts';
import {canBeReached, pairOf, profileStatusOf, sideOf, type ProfileStatus} from './pair.ts';
import type {LockedConversation} from './writeMessage.ts';

interface Attempt {
  senderId: string;
  recipientId: string;
  words: string;
}

export interface WrittenInto extends LockedConversation {
  requestEntries: number;
  /** By the recipient. */
  muted: boolean;
}

export interface Facts {
  conversation: WrittenInto | null;
  /** Only for a first message. */
  door: Door | null;
  suspended: boolean;
  recipient: MemberState;
  profileStatus: ProfileStatus | null;
  premium: boolean;
  /** Set only for a first message past the daily limit: when its oldest conversation began. */
  limitedSince: Date | null;
  /** Set only past the limit for a minute: when its oldest message was sent. */
  floodingSince: Date | null;
}

export async function readFacts(tx: Tx, attempt: Attempt, now: Date): Promise<Facts> {
  const {senderId, recipientId} = attempt;
  const {memberA, memberB} = pairOf(senderId, recipientId);
  type Row = Omit<Facts, 'conversation' | 'door'> & (WrittenInto | {id: null});
  const {rows} = await sql<Row>`
    select pair.id, last_seq, last_message_at, closed_by, requested_of, request_entries,
      ${sql.ref(`muted${sideOf(recipientId, senderId)}`)} as muted,
      users.status = 'suspended' as suspended, ${stateOf(senderId, recipientId)} as recipient,
      ${profileStatusOf(senderId)} as profile_status, ${hasPremiumSql(senderId, now)} as premium,
      (select started_at from conversations
        where pair.id is null and started_by = ${senderId} and started_at > ${later(now, -DAY_MS)}
        order by started_at desc offset ${sql.lit(NEW_CONVERSATIONS_PER_DAY - 1)} limit 1) as limited_since,
      (select sent_at from messages
        where sender_id = ${senderId} and sent_at > ${later(now, -MINUTE_MS)}
        order by sent_at desc offset ${sql.lit(MESSAGES_PER_MINUTE - 1)} limit 1) as flooding_since
    from users left join conversations pair on member_a = ${memberA} and member_b = ${memberB}
    where users.id = ${senderId}`.execute(tx);
  const row = rows[0] as Row;
  return row.id === null
    ? {...row, conversation: null, door: await findDoor(tx, senderId, recipientId)}
    : {...row, conversation: row, door: null};
}

function excessOf({limitedSince, floodingSince}: Facts): Refusal | null {
  if (limitedSince)
    return new Refusal(chatErrors.conversation_limit, {retryAt: later(limitedSince, DAY_MS)});
  return (
    floodingSince &&
    new Refusal(chatErrors.message_limit, {retryAt: later(floodingSince, MINUTE_MS)})
  );
}

/** In this order, so that nobody is offered Premium for something that it would not allow. */
export function refusalOf({senderId, recipientId, words}: Attempt, facts: Facts): Refusal | null {
  const {conversation, door, recipient, profileStatus, premium} = facts;
  if (facts.suspended) return new Refusal(commonErrors.suspended);
  if (senderId === recipientId || !canBeReached(recipient, conversation !== null)) {
    return new Refusal(commonErrors.unavailable);
  }
  if (profileStatus === null) return new Refusal(commonErrors.profile_required);
  if (profileStatus === 'rejected') return new Refusal(chatErrors.profile_rejected);
  if (profileStatus === 'taken_down') return new Refusal(chatErrors.profile_taken_down);
  if (conversation?.closedBy) return new Refusal(chatErrors.conversation_closed);
  if (door?.limit) return new Refusal(requestErrors[door.limit]);
  if (
    conversation?.requestedOf === recipientId &&
    conversation.requestEntries >= ENTRIES_PER_REQUEST
  )
    return new Refusal(requestErrors.awaiting_reply);
  if (!premium) return new Refusal(commonErrors.premium_required);

  const hasLink = profileStatus === 'awaiting_approval' && containsLink(words);
  return hasLink ? new Refusal(chatErrors.links_not_allowed) : excessOf(facts);
}
