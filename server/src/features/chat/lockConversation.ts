import type {Tx} from '../../services/database/database.ts';
import {notFound} from '../../services/refusal.ts';
import {hasBlocked, stateOf, type MemberState} from '../members/index.ts';
import {lockMembers} from '../users/index.ts';
import {profileStatusOf, type ProfileStatus} from './pair.ts';
import type {LockedConversation} from './writeMessage.ts';

export interface OwnConversation extends LockedConversation {
  partnerId: string;
  partner: MemberState;
  blocked: boolean;
  profileStatus: ProfileStatus | null;
  readSeq: number;
  archived: boolean;
  muted: boolean;
}

/** Locks its two members, then reads it. Someone else's is answered like one that does not exist. */
export async function lockConversation(
  tx: Tx,
  userId: string,
  id: string,
): Promise<OwnConversation> {
  const own = tx.selectFrom('conversationSides').where('id', '=', id).where('userId', '=', userId);
  const {partnerId} = await own.select('partnerId').executeTakeFirstOrThrow(notFound);
  await lockMembers(tx, userId, partnerId);
  return own
    .selectAll()
    .select([
      stateOf(userId, partnerId).as('partner'),
      hasBlocked(userId, partnerId).as('blocked'),
      profileStatusOf(userId).as('profileStatus'),
    ])
    .executeTakeFirstOrThrow(notFound);
}
