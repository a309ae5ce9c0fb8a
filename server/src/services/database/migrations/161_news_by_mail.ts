import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // What was pushed before there was mail is not mailed as well.
    `alter table pushes add column told boolean not null default true`,
    `alter table pushes alter column told set default false`,

    `create table waiting_news (
      id bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      about_id uuid references users on delete cascade,
      kind text not null,
      link text not null,
      text jsonb not null,
      requested_at timestamptz not null,
      due_at timestamptz not null,
      batch_id uuid
    )`,
    `create index on waiting_news (user_id, batch_id)`,
    `create index on waiting_news (about_id)`,
    `create index on waiting_news (due_at) where batch_id is null`,

    `create table mailings (
      user_id uuid primary key references users on delete cascade,
      news_mailed_at timestamptz,
      asked_after_visit_at timestamptz
    )`,
    `create index on users (last_active_at)`,
  ]);
}
