import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// All that a card needs of a profile's own row, so that it reads one page fewer.
export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `drop index profiles_user_id_idx, profiles_user_id_approved_revision_id_taken_down_at_incogni_idx`,
    `create index profiles_as_seen on profiles (user_id)
      include (approved_revision_id, taken_down_at, incognito, hide_age, hide_last_active, verified_at)`,
  ]);
}
