import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // Whatever ends a session, from signing out to a suspension, also ends its pushes.
    `create table device_registrations (
      push_token text primary key,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      installation_id text not null,
      platform text not null check (platform in ('ios', 'android')),
      registered_at timestamptz not null
    )`,
    `create index on device_registrations (session_id)`,
    `create index on device_registrations (user_id)`,

    `create table notification_settings (
      user_id uuid primary key references users on delete cascade,
      choices jsonb not null
    )`,

    `create table pushes (
      user_id uuid not null references users on delete cascade,
      key_hash text not null,
      request_id uuid not null,
      served_sessions uuid[] not null default '{}',
      requested_at timestamptz not null,
      primary key (user_id, key_hash)
    )`,
    `create index on pushes (requested_at)`,
  ]);
}
