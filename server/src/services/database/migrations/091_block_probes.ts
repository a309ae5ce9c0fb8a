import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // The planner took this index to ask whether one member blocks another, and so read all of the
    // member's blocks for each row of every list. Sorting the blocked list costs far less.
    `drop index blocks_owner_id_created_at_target_id_idx`,
  ]);
}
