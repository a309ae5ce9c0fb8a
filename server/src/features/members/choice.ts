import {sql, type RawBuilder} from 'kysely';
import type {Choice} from '#contract/members/views';
import type {Id} from './blocked.ts';

/** What the viewer said to a member, or null. It tells nothing of the member's own pass. */
export function choiceOf(viewerId: Id, memberId: Id): RawBuilder<Choice | null> {
  return sql`(
    select case when matched_at is not null then 'matched'
      when kind = 'like' then 'liked' else 'passed' end
    from choices own_choice
    where own_choice.owner_id = ${viewerId} and own_choice.target_id = ${memberId})`;
}

export function hasWrittenTo(viewerId: Id, memberId: Id): RawBuilder<boolean> {
  return sql`exists (select from acquaintances written where written.owner_id = ${viewerId}
    and written.target_id = ${memberId} and written.via = 'wrote' offset 0)`;
}
