import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table introductions (
      member_a uuid not null references users on delete cascade,
      member_b uuid not null references users on delete cascade,
      day date not null,
      answer_a text check (answer_a in ('interested', 'not_for_me')),
      answer_b text check (answer_b in ('interested', 'not_for_me')),
      primary key (member_a, member_b),
      check (member_a < member_b)
    )`,
    `create index on introductions (member_a, day)`,
    `create index on introductions (member_b, day)`,
    `create index on introductions (day)`,
    `create index on introductions (day) where answer_a is not null or answer_b is not null`,

    `create table introduction_progress (
      only_row boolean primary key default true check (only_row),
      day date not null,
      rounds_planned integer not null
    )`,

    `create table introduction_pools (
      number integer primary key,
      member_ids uuid[] not null
    )`,
  ]);
}
