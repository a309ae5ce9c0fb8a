import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create index choices_fresh on choices (owner_id, matched_at, target_id)
      where matched_at is not null and (not talking or not celebrated)`,
  ]);
}
