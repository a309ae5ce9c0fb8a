import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // The contract lists the kinds. `not valid` spares a scan of rows that met a stricter check.
    `alter table messages drop constraint messages_kind_check, drop constraint messages_check,
      add constraint messages_check check (
        (text is not null) = (kind = 'text') and (date_id is not null) = (kind like 'date%')) not valid`,

    `alter table dates add warning text, add settled_at timestamptz,
      add suspended_role text check (suspended_role in ('proposer', 'recipient'))`,
    `update dates set warning = messages.warning from messages
      where messages.date_id = dates.id and messages.warning is not null`,
    `update dates set settled_at = coalesce(accepted_at, created_at)
      where status in ('declined', 'countered', 'cancelled')`,
    `create index on dates (proposer_id, least(starts_at, settled_at), id)`,
    `create index on dates (recipient_id, least(starts_at, settled_at), id)`,
  ]);
}
