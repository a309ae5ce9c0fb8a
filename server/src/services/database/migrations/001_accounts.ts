import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table installation (
      only_row boolean primary key default true check (only_row),
      mode text not null
    )`,

    `create unlogged table rate_limits (
      key text primary key,
      count integer not null,
      resets_at timestamptz not null
    )`,

    `create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject text unique,
      email text unique,
      role text not null default 'member' check (role in ('member', 'moderator')),
      status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
      language text not null default 'pl',
      created_at timestamptz not null,
      install_trial_start timestamptz,
      last_active_at timestamptz not null,
      check ((email is null) = (status = 'deleted'))
    )`,
    `create index on users (id) where role = 'moderator'`,

    `create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      generation integer not null default 0,
      device_name text,
      created_at timestamptz not null,
      refreshed_at timestamptz not null
    )`,
    `create index on sessions (user_id)`,
  ]);
}
