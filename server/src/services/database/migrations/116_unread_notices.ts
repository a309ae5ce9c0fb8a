import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create index notices_unread on notices (user_id) where read_at is null`,
  ]);
}
