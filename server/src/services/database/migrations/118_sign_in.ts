import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table users drop column auth_subject`,
    `alter table sessions add column language text`,
    `alter table former_members add column only_talked boolean not null default false`,

    `drop table auth_codes`,
    // A code that a crash takes is asked for again, so signing in need not wait for the disk.
    `create unlogged table auth_codes (
      id uuid primary key,
      subject text not null,
      asker text,
      guesses_left integer not null,
      guesses_by_others integer not null default 0,
      sent_at timestamptz not null,
      mail_failed boolean not null default false,
      used boolean not null default false
    )`,
    `create index on auth_codes (subject)`,

    `create function mailbox_of(email text) returns text
      language sql immutable strict parallel safe
      return case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
        then replace(split_part(split_part(email, '@', 1), '+', 1), '.', '') || '@gmail.com'
        else split_part(split_part(email, '@', 1), '+', 1) || '@' || split_part(email, '@', 2) end`,
    `create index on users (mailbox_of(email))`,
  ]);
}
