import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // Photos from before this were not compared on arrival, so any of them may have one.
    `alter table photos add may_have_lookalike boolean not null default true`,
    `alter table photos alter may_have_lookalike set default false`,

    // Now with uploads that are not yet on a profile.
    `drop index photos_substring_perceptual_hash_id_idx, photos_substring_perceptual_hash_id_idx1,
      photos_substring_perceptual_hash_id_idx2`,
    ...['1 for 21', '22 for 21', '43 for 22'].map(
      bits => `create index on photos ((substring(perceptual_hash from ${bits})::integer))
        include (perceptual_hash, id)`,
    ),
  ]);
}
