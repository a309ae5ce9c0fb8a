import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';
import {notFound} from '../../services/refusal.ts';
import {hasBlocked, stateOf, type MemberState} from '../members/index.ts';
import {profileStatusOf, type ProfileStatus} from './pair.ts';
import type {LockedConversation} from './writeMessage.ts';

export interface OwnConversation extends LockedConversation {
  partnerId: string;
  partner: MemberState;
  blocked: boolean;
  profileStatus: ProfileStatus | null;
  side: 'a' | 'b';
  readSeq: number;
}

/** Someone else's conversation is answered like one that does not exist. */
export async function lockConversation(
  tx: Tx,
  userId: string,
  id: string,
): Promise<OwnConversation> {
  const partnerId = sql.ref<string>('own.partner_id');
  const {rows} = await sql<OwnConversation>`
    select own.*, ${stateOf(userId, partnerId)} as partner, ${hasBlocked(userId, partnerId)} as blocked,
      ${profileStatusOf(userId)} as profile_status
    from (
      select id, last_seq, last_message_at, closed_by,
        case when member_a = ${userId} then 'a' else 'b' end as side,
        case when member_a = ${userId} then member_b else member_a end as partner_id,
        case when member_a = ${userId} then read_seq_a else read_seq_b end as read_seq
      from conversations where id = ${id} and ${userId} in (member_a, member_b) for no key update
    ) as own`.execute(tx);
  if (!rows[0]) throw notFound();
  return rows[0];
}
