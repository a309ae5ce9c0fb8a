import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // The row outlives its member, unlinked, so that a purchase can never be credited twice.
    `create table purchases (
      platform text not null check (platform in ('ios', 'android')),
      store_id text not null,
      kind text not null check (kind in ('coins', 'subscription')),
      user_id uuid references users on delete set null,
      granted boolean not null,
      product_id text not null,
      standing text not null,
      coins integer not null check (coins >= 0),
      expires_at timestamptz,
      renews_as text,
      replaces text,
      voided_order text,
      checked_at timestamptz not null,
      next_check_at timestamptz,
      primary key (platform, store_id)
    )`,
    `create index on purchases (user_id, expires_at)`,
    `create index on purchases (replaces) where replaces is not null`,
    `create index on purchases (next_check_at) where next_check_at is not null`,

    `create table coin_ledger (
      id bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      delta integer not null check (delta <> 0),
      reason text not null check (reason in ('purchase', 'boost', 'highlight_date', 'refund')),
      store_transaction_id text,
      client_id uuid,
      created_at timestamptz not null
    )`,
    `create index on coin_ledger (user_id, id) include (delta)`,
    `create unique index on coin_ledger (user_id, reason, client_id) where client_id is not null`,
    `create function refuse_ledger_change() returns trigger language plpgsql as $$
      begin raise exception 'The coin ledger is append-only.'; end
    $$`,
    // Deleting a member reaches the ledger through the foreign key, one trigger deep.
    `create trigger append_only before update or delete on coin_ledger
      for each row when (pg_trigger_depth() = 0) execute function refuse_ledger_change()`,

    `create table store_notices (
      platform text not null,
      id text not null,
      received_at timestamptz not null,
      primary key (platform, id)
    )`,
    `create index on store_notices (received_at)`,

    `create table trial_notices (user_id uuid primary key references users on delete cascade)`,
    `create index on users (install_trial_start)`,
  ]);
}
