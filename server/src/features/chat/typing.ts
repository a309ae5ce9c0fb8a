import {sql} from 'kysely';
import {partnerTyping} from '#contract/chat/events';
import type {Db} from '../../services/database/database.ts';
import {publication} from '../../services/events.ts';
import {inTouchWith} from '../members/index.ts';
import {pairOf} from './pair.ts';

/** Passed on only inside an open conversation whose members can see each other. */
export async function announceTyping(db: Db, userId: string, partnerId: string): Promise<void> {
  const {memberA, memberB} = pairOf(userId, partnerId);
  await sql`
    select ${publication([partnerId], partnerTyping, {partnerId: userId})} from conversations
    where member_a = ${memberA} and member_b = ${memberB} and closed_by is null
      and ${inTouchWith(partnerId, userId)}`.execute(db);
}
