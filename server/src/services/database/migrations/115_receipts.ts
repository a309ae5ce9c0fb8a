import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table receipts (
      id text primary key,
      sealed_answer text,
      expires_at timestamptz not null
    )`,
    `create index on receipts (expires_at)`,
  ]);
}
