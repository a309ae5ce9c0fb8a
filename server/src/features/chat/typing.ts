import {sql} from 'kysely';
import {partnerTyping} from '#contract/chat/events';
import type {Deps} from '../../services/deps.ts';
import {inTouchWith} from '../members/index.ts';
import {pairOf} from './pair.ts';

/** Passed on only inside an open conversation whose members can see each other, and never to a request's sender. */
export async function announceTyping(
  {db, events}: Deps,
  userId: string,
  partnerId: string,
): Promise<void> {
  const {memberA, memberB} = pairOf(userId, partnerId);
  const {rows} = await sql`
    select id from conversations
    where member_a = ${memberA} and member_b = ${memberB} and closed_by is null
      and requested_of is distinct from ${userId} and ${inTouchWith(partnerId, userId)}`.execute(
    db,
  );
  if (rows.length > 0) await events.publish(db, [partnerId], partnerTyping, {partnerId: userId});
}
