import {sql} from 'kysely';
import type * as z from 'zod';
import type {listConversations} from '#contract/chat/endpoints';
import {CONVERSATIONS_PER_PAGE, type Folder} from '#contract/chat/rules';
import type {Conversation, ThreadView} from '#contract/chat/views';
import type {OutputOf, Page} from '#contract/common/endpoint';
import type {MemberCard, MemberRef} from '#contract/members/views';
import {ENTRIES_PER_REQUEST, REQUESTS_COUNTED, REQUESTS_IN_INBOX} from '#contract/requests/rules';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {hasPremiumSql} from '../billing/index.ts';
import {hasBlocked, loadCards, loadViewer, presentMemberRef, seenMember} from '../members/index.ts';
import {contactLimitFor} from '../requests/index.ts';
import {canBeReached, profileStatusOf} from './pair.ts';
import {presentPreview} from './present.ts';

/** The badge says "99+" from here on. */
const UNREAD_COUNTED = 100;

function sidesOf(db: Db, userId: string) {
  return db.selectFrom('conversationSides').where('userId', '=', userId);
}

/** A member who blocks someone no longer sees the conversation listed. The blocked one does. */
function listedSides(db: Db, userId: string, folder?: Folder) {
  const sides = sidesOf(db, userId).where(({not, ref}) =>
    not(hasBlocked(userId, ref('partnerId'))),
  );
  return folder ? sides.where('folder', '=', folder) : sides;
}

function withLastMessage(db: Db, sides: ReturnType<typeof sidesOf>) {
  return db
    .selectFrom(sides.selectAll().as('side'))
    .innerJoin('messages', join =>
      join.onRef('messages.conversationId', '=', 'side.id').onRef('seq', '=', 'lastSeq'),
    )
    .selectAll('messages')
    .select(['userId', 'partnerId', 'unread', 'readSeq', 'partnerReadSeq', 'lastMessageAt'])
    .select(['requestedOf', 'requestEntries', 'archived', 'muted']);
}

type Row = Awaited<ReturnType<ReturnType<typeof withLastMessage>['executeTakeFirstOrThrow']>>;

/** The cards of those among the partners whose request waits for the member. */
async function sendersOf(deps: Deps, userId: string, rows: Row[]): Promise<MemberCard[]> {
  const ids = rows.filter(row => row.requestedOf === userId).map(row => row.partnerId);
  return ids.length > 0 ? loadCards(deps.db, deps, await loadViewer(deps.db, userId), ids) : [];
}

async function presentConversation(
  db: Db,
  row: Row,
  partner: MemberRef,
  senders: MemberCard[],
): Promise<Conversation> {
  const {conversationId: id, userId, unread, readSeq, partnerReadSeq, archived, muted} = row;
  return {
    id,
    partner,
    unread,
    readSeq,
    partnerReadSeq,
    archived,
    muted,
    lastMessage: await presentPreview(db, row, userId),
    isRequest: row.requestedOf !== null,
    entriesLeft:
      row.requestedOf === row.partnerId ? ENTRIES_PER_REQUEST - row.requestEntries : null,
    sender: senders.find(card => card.userId === row.partnerId) ?? null,
  };
}

type ListQuery = z.infer<typeof listConversations.query>;

async function loadPage(
  deps: Deps,
  userId: string,
  {folder, cursor}: ListQuery,
  size: number,
): Promise<Page<Conversation>> {
  const {db, signer} = deps;
  const list = `conversations:${userId}${folder ?? ''}`;
  const [before, beforeId] = readCursor<[string, string]>(signer, list, cursor) ?? [];
  const sides = listedSides(db, userId, folder)
    .$if(!!before, query =>
      query.where(sql<boolean>`(last_message_at, id) < (${before}, ${beforeId})`),
    )
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(size + 1));

  // Those whom the member blocked are already left out.
  const partner = seenMember(userId, sql.ref('side.partnerId'), {despiteOwnBlock: true});
  const rows = await withLastMessage(db, sides)
    .select(partner.as('partner'))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('side.id', 'desc')
    .execute();
  const {items, nextCursor} = toPage(signer, list, rows, size, row => [
    row.lastMessageAt,
    row.conversationId,
  ]);
  const senders = await sendersOf(deps, userId, items);
  return {
    items: await Promise.all(
      items.map(row =>
        presentConversation(db, row, presentMemberRef(deps, row.partnerId, row.partner), senders),
      ),
    ),
    nextCursor,
  };
}

async function newestRequests(deps: Deps, userId: string) {
  const {items, nextCursor} = await loadPage(deps, userId, {folder: 'requests'}, REQUESTS_IN_INBOX);
  if (!nextCursor) return {items, total: items.length};
  const counted = await listedSides(deps.db, userId, 'requests')
    .select('id')
    .limit(sql.lit(REQUESTS_COUNTED))
    .execute();
  return {items, total: counted.length};
}

export async function loadConversations(
  deps: Deps,
  userId: string,
  query: ListQuery,
): Promise<OutputOf<typeof listConversations>> {
  const [page, unread, requests] = await Promise.all([
    loadPage(deps, userId, query, CONVERSATIONS_PER_PAGE),
    listedSides(deps.db, userId)
      .select('partnerId')
      .where(sql<boolean>`unread > 0 and not archived and not muted`)
      .limit(sql.lit(UNREAD_COUNTED))
      .execute(),
    query.folder === 'inbox' && !query.cursor ? newestRequests(deps, userId) : undefined,
  ]);
  return {...page, requests, unreadPartnerIds: unread.map(side => side.partnerId).sort()};
}

export async function loadThread(
  deps: Deps,
  userId: string,
  partnerId: string,
): Promise<ThreadView> {
  const {db, clock} = deps;
  const [row, {seen, profileStatus, premium, contactLimit}, cards] = await Promise.all([
    withLastMessage(db, sidesOf(db, userId).where('partnerId', '=', partnerId)).executeTakeFirst(),
    db
      .selectNoFrom([
        seenMember(userId, partnerId).as('seen'),
        profileStatusOf(partnerId).as('profileStatus'),
        hasPremiumSql(partnerId, clock.now()).as('premium'),
        contactLimitFor(userId, partnerId).as('contactLimit'),
      ])
      .executeTakeFirstOrThrow(),
    loadViewer(db, userId).then(viewer => loadCards(db, deps, viewer, [partnerId])),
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
    card: partner.state === 'visible' ? (cards[0] ?? null) : null,
    conversation: row
      ? await presentConversation(db, row, partner, row.requestedOf === userId ? cards : [])
      : null,
    contactLimit: reachable && !row ? contactLimit : null,
    partnerCanReply: reachable ? premium && profileStatus !== 'rejected' : null,
  };
}
