import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

const dayOf = (row: string) => `date(${row}.last_active_at at time zone 'Europe/Warsaw')`;

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table profiles add own_country_only boolean not null default false`,
    `alter table users add previous_visit_at timestamptz`,
    `create trigger log_ranking_activity after update of last_active_at on users
      for each row when (${dayOf('old')} <> ${dayOf('new')}) execute function log_ranking_change()`,

    `create index acquaintances_written_to on acquaintances (owner_id, target_id) where via = 'wrote'`,
    `create table answer_changes (
      owner_id uuid not null,
      target_id uuid not null,
      transaction_id xid8 not null default pg_current_xact_id(),
      marked boolean not null default false
    )`,
    `create index on answer_changes (owner_id, transaction_id)`,
    `create function log_answer_change() returns trigger language plpgsql as $$
    begin
      insert into answer_changes (owner_id, target_id)
        values (coalesce(new.owner_id, old.owner_id), coalesce(new.target_id, old.target_id));
      return null;
    end $$`,
    `create trigger log_answer after insert or delete on choices
      for each row execute function log_answer_change()`,
    `create trigger log_answer_insert after insert on acquaintances
      for each row when (new.via = 'wrote') execute function log_answer_change()`,
    `create trigger log_answer_delete after delete on acquaintances
      for each row when (old.via = 'wrote') execute function log_answer_change()`,
  ]);
}
