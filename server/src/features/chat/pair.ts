import {sql, type RawBuilder} from 'kysely';
import type {MemberState} from '../members/index.ts';

export function pairOf(one: string, other: string): {memberA: string; memberB: string} {
  return one < other ? {memberA: one, memberB: other} : {memberA: other, memberB: one};
}

/** The ending of the columns that hold this member's side of the conversation. */
export function sideOf(userId: string, partnerId: string): 'A' | 'B' {
  return userId < partnerId ? 'A' : 'B';
}

/** A member who awaits their first approval can be answered, but not found and written to. */
export function canBeReached(state: MemberState, hasConversation: boolean): boolean {
  return state === 'visible' || (state === 'under_review' && hasConversation);
}

export type ProfileStatus = 'approved' | 'awaiting_approval' | 'rejected' | 'taken_down';

/** How far review lets a member write. A rejected edit of an approved profile changes nothing. */
export function profileStatusOf(userId: string): RawBuilder<ProfileStatus | null> {
  return sql`(
    select case
      when taken_down_at is not null then 'taken_down'
      when approved_revision_id is not null then 'approved'
      when (select review_status from profile_revisions where id = latest_revision_id) = 'rejected'
        then 'rejected'
      else 'awaiting_approval' end
    from profiles where user_id = ${userId})`;
}
