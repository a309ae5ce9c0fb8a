import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

const isShown = (row: string) =>
  `${row}.review_status = 'approved' and ${row}.position is not null`;

function logged(table: string, events: string, condition = 'true'): string {
  const name = `log_ranking_${events.split(' ')[0]}`;
  return `create trigger ${name} after ${events} on ${table}
    for each row when (${condition}) execute function log_ranking_change()`;
}

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table deal_breakers (
      user_id uuid primary key references users on delete cascade,
      rules jsonb not null
    )`,

    `create table saved_searches (
      id uuid primary key default gen_random_uuid(),
      number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      name text not null,
      filters jsonb not null,
      alert_from timestamptz,
      alerted_at timestamptz
    )`,
    `create index on saved_searches (user_id)`,
    `create index on profiles (first_approved_at)`,
    `create index on photos (user_id, position) include (id, blurhash) where ${isShown('photos')}`,
    `create index on profiles (user_id) where incognito`,

    `create table ranking_changes (
      member_id uuid not null,
      transaction_id xid8 not null default pg_current_xact_id(),
      marked boolean not null default false
    )`,
    `create index on ranking_changes (transaction_id)`,

    `create table ranking_trims (
      only_row boolean primary key default true check (only_row),
      trims integer not null
    )`,

    `create function log_ranking_change() returns trigger language plpgsql as $$
    begin
      if tg_table_name = 'users' then
        insert into ranking_changes (member_id) values (new.id);
      else
        insert into ranking_changes (member_id) values (coalesce(new.user_id, old.user_id));
      end if;
      return null;
    end $$`,

    // Deleting a user deletes their profile, which is logged.
    logged('users', 'update of status', 'old.status <> new.status'),
    logged('profiles', 'insert or update or delete'),
    logged('profile_revisions', 'update'),
    logged('deal_breakers', 'insert or update or delete'),
    logged('photos', 'insert', isShown('new')),
    logged('photos', 'update', `(${isShown('old')}) <> (${isShown('new')})`),
    logged('photos', 'delete', isShown('old')),
  ]);
}
