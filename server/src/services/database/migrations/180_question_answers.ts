import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table question_answers (
      user_id uuid not null references users on delete cascade,
      question_id text not null,
      answer text not null,
      accepted text[] not null,
      importance smallint not null check (importance between 0 and 3),
      primary key (user_id, question_id)
    )`,
  ]);
}
