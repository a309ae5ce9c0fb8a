import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table answers_for_two add folded boolean not null default false`,
  ]);
}
