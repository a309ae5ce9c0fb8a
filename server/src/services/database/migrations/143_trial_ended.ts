import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table trial_notices add column ended boolean not null default false`,
  ]);
}
