import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table answers_for_two (
      owner_id uuid not null references users on delete cascade,
      partner_id uuid not null references users on delete cascade,
      question_id text not null,
      offered boolean not null,
      sealed_text text,
      warning text,
      primary key (owner_id, partner_id, question_id)
    )`,
    `create index on answers_for_two (partner_id)`,
    // Not validated: every stored row obeys it, and checking would lock a large table.
    `alter table messages add column question_id text, drop constraint messages_check,
      add constraint messages_check check (
        (text is not null) = (kind = 'text' or kind like 'question%')
        and (question_id is not null) = (kind like 'question%')
        and (date_id is not null) = (kind like 'date%')
      ) not valid`,
  ]);
}
