import {sql, type RawBuilder} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import type {MemberRef} from '#contract/members/views';
import type {Db} from '../../services/database/database.ts';
import {Refusal} from '../../services/refusal.ts';
import {hasBlocked, isBlockedBy, type Id} from './blocked.ts';

export type MemberState = MemberRef['state'];

export interface Sight {
  /** For the viewer's own list of blocked members, who must be recognisable there. */
  despiteOwnBlock?: boolean;
}

/**
 * The one rule for who sees whom: what a member is to this viewer. The query must have the member
 * in scope as `users`, joined or left-joined to `profiles`. Pausing and hiding from search only
 * keep a profile out of lists, so they are no part of it.
 */
export function stateSeenBy(viewerId: Id, {despiteOwnBlock}: Sight = {}): RawBuilder<MemberState> {
  const blockedByViewer = despiteOwnBlock ? sql`false` : hasBlocked(viewerId, sql`users.id`);
  return sql`case
    when users.status = 'deleted' then 'deleted'
    when users.status <> 'active' or profiles.user_id is null or profiles.taken_down_at is not null
      or ${blockedByViewer} or ${isBlockedBy(viewerId, sql`users.id`)}
      or (profiles.incognito and users.id <> ${viewerId} and not exists (
        select from acquaintances where owner_id = users.id and target_id = ${viewerId} offset 0))
      then 'unavailable'
    when profiles.approved_revision_id is null then 'under_review'
    else 'visible' end`;
}

export function visibleTo(viewerId: Id): RawBuilder<boolean> {
  return sql`${stateSeenBy(viewerId)} = 'visible'`;
}

/** `stateSeenBy` for one member, usable in any query. An unknown id is `unavailable`. */
export function stateOf(viewerId: Id, memberId: Id): RawBuilder<MemberState> {
  return sql`coalesce((
    select ${stateSeenBy(viewerId)} from users left join profiles on profiles.user_id = users.id
    where users.id = ${memberId}), 'unavailable')`;
}

/** Someone under review has no name yet, but can be answered. */
const IN_TOUCH: MemberState[] = ['visible', 'under_review'];

export function isInTouch(state: MemberState): boolean {
  return IN_TOUCH.includes(state);
}

export function inTouchWith(viewerId: Id, memberId: Id): RawBuilder<boolean> {
  return sql`${stateOf(viewerId, memberId)} in (${sql.join(IN_TOUCH.map(sql.lit))})`;
}

export async function memberState(
  db: Db,
  viewerId: string,
  memberId: string,
): Promise<MemberState> {
  const {state} = await db
    .selectNoFrom(stateOf(viewerId, memberId).as('state'))
    .executeTakeFirstOrThrow();
  return state;
}

export async function requireVisible(db: Db, viewerId: string, memberId: string): Promise<void> {
  if ((await memberState(db, viewerId, memberId)) !== 'visible')
    throw new Refusal(commonErrors.unavailable);
}
