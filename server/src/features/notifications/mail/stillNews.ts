import {sql, type RawBuilder} from 'kysely';
import {MESSAGE_KINDS, TRAITS} from '#contract/chat/content';
import type {NotificationKind} from '#contract/notifications/kinds';
import {stateOf} from '../../members/index.ts';

/** So that a long conversation costs no more than a short one. */
const LINES_SEARCHED = 200;

const KINDS_OF_WORDS = MESSAGE_KINDS.filter(kind => TRAITS[kind].basicKind === 'text');

const reader = sql<string>`waiting_news.user_id`;
const about = sql<string>`waiting_news.about_id`;

/** Kinds whose own records show that they were dealt with, or taken back. */
const OPEN: Partial<Record<NotificationKind, RawBuilder<unknown>>> = {
  messages: sql`select from conversation_sides side
    where side.user_id = ${reader} and partner_id = ${about}
      and unread > 0 and not archived and not muted
      and waiting_news.requested_at >= (
        select sent_at from messages
        where conversation_id = side.id and seq > side.read_seq and sender_id = ${about}
          and kind = any(${KINDS_OF_WORDS})
        order by seq limit 1)`,
  likes: sql`select from choices where owner_id = ${about} and target_id = ${reader} and waiting`,
  newMatches: sql`select from choices
    where owner_id = ${reader} and target_id = ${about} and matched_at is not null and not celebrated`,
  friends: sql`select from friend_requests
    where requester_id = ${about} and addressee_id = ${reader} and open and not declined
    union all select from friendships
    where owner_id = ${reader} and target_id = ${about} and created_at <= waiting_news.requested_at`,
  // A date's latest line in the conversation is this news or newer, and was read, answered or put away.
  dates: sql`select where not exists (
    select from conversation_sides side, lateral (
      select seq, sender_id, sent_at from messages
      where conversation_id = side.id and seq > side.last_seq - ${sql.lit(LINES_SEARCHED)}
        and date_id = substring(waiting_news.link from '^/dates/([0-9a-f-]{36})$')::uuid
      order by seq desc limit 1) line
    where side.user_id = ${reader} and partner_id = ${about}
      and line.sent_at > waiting_news.requested_at - interval '1 minute'
      and (line.sender_id = ${reader} or line.seq <= side.read_seq
        or (side.requested_of = ${reader} and archived)))`,
};

const cases = Object.entries(OPEN).map(
  ([kind, query]) => sql`when ${sql.lit(kind)} then exists (${query})`,
);

/** For a query with `waiting_news` in scope: whether the row is still worth a mail. */
export const isStillNews = sql<boolean>`(${about} is null or (
  ${stateOf(reader, about)} = 'visible'
  and case waiting_news.kind ${sql.join(cases, sql` `)} else true end))`;
