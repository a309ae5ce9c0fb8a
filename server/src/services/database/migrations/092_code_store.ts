import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `drop table auth_sessions, auth_codes`,
    // A code that a crash takes is asked for again, so signing in need not wait for the disk.
    `create unlogged table auth_codes (
      key text primary key,
      value text,
      created_at timestamptz not null
    )`,
  ]);
}
