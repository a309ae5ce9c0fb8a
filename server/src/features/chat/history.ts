import {BASIC_KINDS, MESSAGE_KINDS, TRAITS} from '#contract/chat/content';
import type {Message} from '#contract/chat/views';
import type {Db} from '../../services/database/database.ts';
import {pairOf} from './pair.ts';
import type {StoredMessage} from './tables.ts';

export interface ConversationRecord {
  conversationId: string;
  /** Oldest first. */
  messages: (Pick<Message, 'kind'> &
    Pick<StoredMessage, 'senderId' | 'text' | 'dateId' | 'questionId' | 'sentAt'>)[];
}

// News of a date holds nobody's words.
const KINDS_IN_EVIDENCE = [
  ...new Set([...BASIC_KINDS, ...MESSAGE_KINDS.filter(kind => TRAITS[kind].isMessage)]),
];

/** The latest part of a pair's conversation, also after a block or a deletion. */
export async function conversationAsEvidence(
  db: Db,
  reporterId: string,
  targetId: string,
  limit: number,
): Promise<ConversationRecord | null> {
  const {memberA, memberB} = pairOf(reporterId, targetId);
  const rows = await db
    .selectFrom('conversations')
    .innerJoin('messages', 'messages.conversationId', 'conversations.id')
    .select(['conversationId', 'senderId', 'kind', 'text', 'dateId', 'questionId', 'sentAt'])
    .where('memberA', '=', memberA)
    .where('memberB', '=', memberB)
    .where('kind', 'in', KINDS_IN_EVIDENCE)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  if (!rows[0]) return null;
  return {
    conversationId: rows[0].conversationId,
    messages: rows.toReversed().map(row => ({...row, kind: TRAITS[row.kind].basicKind})),
  };
}

/** Everyone who shares a conversation with the member and has not left. */
export function partnersOf(
  db: Db,
  userId: string,
): Promise<{userId: string; conversationId: string}[]> {
  return db
    .selectFrom('conversationSides as side')
    .innerJoin('users', 'users.id', 'side.partnerId')
    .select(['side.partnerId as userId', 'side.id as conversationId'])
    .where('side.userId', '=', userId)
    .where('users.status', '<>', 'deleted')
    .execute();
}
