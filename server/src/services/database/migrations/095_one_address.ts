import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// It held a second copy of each address, and `users` has all that signing in needs.
export function up(db: Db): Promise<void> {
  return runStatements(db, [`drop table auth_identities`]);
}
