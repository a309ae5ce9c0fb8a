import {sql, type Expression, type RawBuilder} from 'kysely';

export type Id = string | Expression<string>;

// `offset 0` keeps each look-up an index probe, rather than a hash of all the viewer's blocks.
// `between` picks the index that begins with the viewer, so a whole list reads the same page of it.

export function hasBlocked(viewerId: Id, memberId: Id): RawBuilder<boolean> {
  return sql`exists (select from blocks
    where owner_id = ${viewerId} and target_id between ${memberId} and ${memberId} offset 0)`;
}

export function isBlockedBy(viewerId: Id, memberId: Id): RawBuilder<boolean> {
  return sql`exists (select from blocks
    where target_id = ${viewerId} and owner_id between ${memberId} and ${memberId} offset 0)`;
}
