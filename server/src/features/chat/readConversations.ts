import {sql} from 'kysely';
import {CONVERSATIONS_PER_PAGE} from '#contract/chat/rules';
import type {Conversation, ThreadView} from '#contract/chat/views';
import type {Page} from '#contract/common/endpoint';
import type {MemberRef} from '#contract/members/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {hasPremiumSql} from '../billing/index.ts';
import {hasBlocked, presentMemberRef, seenMember} from '../members/index.ts';
import {canBeReached, profileStatusOf} from './pair.ts';
import {presentMessage} from './present.ts';

/** The badge says "99+" from here on. */
const UNREAD_COUNTED = 100;

function sidesOf(db: Db, userId: string) {
  return db.selectFrom('conversationSides').where('userId', '=', userId);
}

/** A member who blocks someone no longer sees the conversation listed. The blocked one does. */
function listedSides(db: Db, userId: string) {
  return sidesOf(db, userId).where(({not, ref}) => not(hasBlocked(userId, ref('partnerId'))));
}

function withLastMessage(db: Db, sides: ReturnType<typeof sidesOf>) {
  return db
    .selectFrom(sides.selectAll().as('side'))
    .innerJoin('messages', join =>
      join.onRef('messages.conversationId', '=', 'side.id').onRef('seq', '=', 'lastSeq'),
    )
    .selectAll('messages')
    .select(['userId', 'partnerId', 'unread', 'readSeq', 'partnerReadSeq', 'lastMessageAt']);
}

type Row = Awaited<ReturnType<ReturnType<typeof withLastMessage>['executeTakeFirstOrThrow']>>;

function presentConversation(row: Row, partner: MemberRef): Conversation {
  const {conversationId: id, userId, unread, readSeq, partnerReadSeq} = row;
  return {id, partner, unread, readSeq, partnerReadSeq, lastMessage: presentMessage(row, userId)};
}

export async function loadConversations(
  deps: Deps,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation> & {unreadPartnerIds: string[]}> {
  const {db, signer} = deps;
  const list = `conversations:${userId}`;
  const [before, beforeId] = readCursor<[string, string]>(signer, list, cursor) ?? [];
  const sides = listedSides(db, userId)
    .$if(!!before, query =>
      query.where(sql<boolean>`(last_message_at, id) < (${before}, ${beforeId})`),
    )
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(CONVERSATIONS_PER_PAGE + 1));

  // Those whom the member blocked are already left out.
  const partner = seenMember(userId, sql.ref('side.partnerId'), {despiteOwnBlock: true});
  const [rows, unread] = await Promise.all([
    withLastMessage(db, sides)
      .select(partner.as('partner'))
      .orderBy('lastMessageAt', 'desc')
      .orderBy('side.id', 'desc')
      .execute(),
    listedSides(db, userId)
      .select('partnerId')
      .where('unread', '>', sql.lit(0))
      .limit(sql.lit(UNREAD_COUNTED))
      .execute(),
  ]);
  const {items, nextCursor} = toPage(signer, list, rows, CONVERSATIONS_PER_PAGE, row => [
    row.lastMessageAt,
    row.conversationId,
  ]);
  return {
    items: items.map(row =>
      presentConversation(row, presentMemberRef(deps, row.partnerId, row.partner)),
    ),
    nextCursor,
    unreadPartnerIds: unread.map(side => side.partnerId).sort(),
  };
}

export async function loadThread(
  deps: Deps,
  userId: string,
  partnerId: string,
): Promise<ThreadView> {
  const {db, clock} = deps;
  const [row, {seen, profileStatus, premium}] = await Promise.all([
    withLastMessage(db, sidesOf(db, userId).where('partnerId', '=', partnerId)).executeTakeFirst(),
    db
      .selectNoFrom([
        seenMember(userId, partnerId).as('seen'),
        profileStatusOf(partnerId).as('profileStatus'),
        hasPremiumSql(partnerId, clock.now()).as('premium'),
      ])
      .executeTakeFirstOrThrow(),
  ]);

  const known = presentMemberRef(deps, partnerId, seen);
  const reachable = partnerId !== userId && canBeReached(known.state, row !== undefined);
  // To a stranger, an id that cannot be written to says nothing about its owner.
  const partner: MemberRef =
    row || reachable
      ? known
      : {userId: partnerId, state: 'unavailable', displayName: null, gender: null, photo: null};
  return {
    partner,
    conversation: row ? presentConversation(row, partner) : null,
    partnerCanReply: reachable ? premium && profileStatus !== 'rejected' : null,
  };
}
