import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // No foreign key: a hold is what keeps a photo's files after its row has gone.
    `create table photo_holds (
      photo_id uuid not null,
      holder_id uuid not null,
      primary key (photo_id, holder_id)
    )`,
    `create index on photo_holds (holder_id)`,
    `alter table photos add column vouched_for boolean not null default false`,
    `create index on photos (created_at) where position is null`,
  ]);
}
