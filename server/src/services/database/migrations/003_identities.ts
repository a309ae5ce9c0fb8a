import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// The tables that better-auth asks for.
export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table auth_identities (
      id text primary key,
      name text not null,
      email text not null unique,
      email_verified boolean not null,
      image text,
      created_at timestamptz not null,
      updated_at timestamptz not null
    )`,

    `create table auth_codes (
      id text primary key,
      identifier text not null,
      value text not null,
      expires_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    )`,
    `create index on auth_codes (identifier)`,

    // A row is deleted as soon as it is made, so signing in need not wait for the disk for it.
    `create unlogged table auth_sessions (
      id text primary key,
      user_id text not null references auth_identities on delete cascade,
      token text not null,
      ip_address text,
      user_agent text,
      expires_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    )`,
    `create index on auth_sessions (user_id)`,
  ]);
}
