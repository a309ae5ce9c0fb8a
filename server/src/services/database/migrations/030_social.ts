import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create index on blocks (owner_id, created_at, target_id)`,

    `create table favourites (
      owner_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (target_id, owner_id),
      check (owner_id <> target_id)
    )`,
    `create index on favourites (owner_id, created_at, target_id)`,

    `create table friend_requests (
      requester_id uuid not null references users on delete cascade,
      addressee_id uuid not null references users on delete cascade,
      sent_at timestamptz not null,
      open boolean not null,
      declined boolean not null default false,
      primary key (requester_id, addressee_id),
      check (requester_id <> addressee_id)
    )`,
    `create index on friend_requests (requester_id, sent_at, addressee_id)`,
    `create index on friend_requests (addressee_id, sent_at, requester_id)`,
    `create index on friend_requests (sent_at) where not open and not declined`,

    `create table friendships (
      owner_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (target_id, owner_id)
    )`,
    `create index on friendships (owner_id, created_at, target_id)`,
  ]);
}
