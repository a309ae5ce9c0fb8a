import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // A date is a card in a conversation, so like a message it outlives either member.
    `create table dates (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      proposer_id uuid not null references users deferrable initially deferred,
      recipient_id uuid not null references users deferrable initially deferred,
      status text not null
        check (status in ('proposed', 'accepted', 'declined', 'countered', 'cancelled', 'lapsed')),
      starts_at timestamptz not null,
      place text not null,
      note text,
      highlighted boolean not null,
      created_at timestamptz not null,
      accepted_at timestamptz,
      remind_at timestamptz
    )`,
    `create unique index on dates (conversation_id) where status = 'proposed'`,
    `create index on dates (conversation_id)`,
    `create index on dates (proposer_id, starts_at, id)`,
    `create index on dates (recipient_id, starts_at, id)`,
    `create index on dates (remind_at) where remind_at is not null`,

    `create table date_safety (
      date_id uuid not null references dates on delete cascade,
      user_id uuid not null references users on delete cascade,
      share_token text unique,
      share_time_zone text,
      remind_at timestamptz,
      checked_in_at timestamptz,
      met boolean,
      again boolean,
      primary key (date_id, user_id)
    )`,
    `create index on date_safety (user_id)`,
    `create index on date_safety (remind_at) where remind_at is not null`,
  ]);
}
