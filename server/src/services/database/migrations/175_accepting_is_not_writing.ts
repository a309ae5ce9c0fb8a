import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table acquaintances drop constraint acquaintances_via_check,
      add check (via in ('wrote', 'friend', 'liked', 'accepted'))`,

    // Not an update, which the triggers that keep `answered_profiles` would miss.
    `with mistaken as (
      delete from acquaintances using dates
      where via = 'wrote' and (owner_id, target_id) = (dates.recipient_id, dates.proposer_id)
        and not exists (
          select from messages where conversation_id = dates.conversation_id
            and sender_id = owner_id and kind in ('text', 'date'))
      returning owner_id, target_id)
    insert into acquaintances (owner_id, target_id, via)
      select owner_id, target_id, 'accepted' from mistaken on conflict do nothing`,
  ]);
}
