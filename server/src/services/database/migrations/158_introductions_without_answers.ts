import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // Matches and passes have become choices. What is left was given in secret and goes for good.
    `alter table introductions drop column answer_a, drop column answer_b,
      add column welcomed_at timestamptz`,
    `do $$ begin
      if to_regclass('pgboss.schedule') is not null then
        delete from pgboss.schedule where name = 'introductions.forget-answers';
        delete from pgboss.job where name = 'introductions.forget-answers';
      end if;
    end $$`,
  ]);
}
