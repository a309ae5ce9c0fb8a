import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table selfie_hashes (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      perceptual_hash bit(64) not null,
      sent_at timestamptz not null
    )`,
    `create index on selfie_hashes (user_id, sent_at)`,
    ...['1 for 21', '22 for 21', '43 for 22'].map(
      bits => `create index on selfie_hashes ((substring(perceptual_hash from ${bits})::integer))
        include (perceptual_hash, id)`,
    ),
  ]);
}
