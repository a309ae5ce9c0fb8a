import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// All that a list needs to name a member, so that it reads none of these tables' wide rows.
export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create index on users (id) include (status)`,
    `create index on profiles (user_id) include (approved_revision_id, taken_down_at, incognito)`,
    `create index on profile_revisions (id) include (display_name, gender)`,
  ]);
}
