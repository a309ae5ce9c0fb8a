import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table profile_revisions
      add occupation text,
      add hometown text,
      add education text,
      add drinking text,
      add settle_in text,
      add height_cm smallint,
      add height_range text,
      add languages text[] not null default '{}',
      add captions jsonb not null default '[]'`,
    `alter table photos add crop jsonb`,
    `create index on photos (user_id, position) include (id, blurhash, crop)
      where review_status = 'approved' and position is not null`,
    `drop index photos_user_id_position_id_blurhash_idx`,
  ]);
}
