import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // One row for the pair, so that one lock orders its messages and one update counts them.
    `create table conversations (
      id uuid primary key default gen_random_uuid(),
      member_a uuid not null references users deferrable initially deferred,
      member_b uuid not null references users deferrable initially deferred,
      started_by uuid not null,
      started_at timestamptz not null,
      closed_by uuid,
      last_seq integer not null default 0,
      last_message_at timestamptz not null,
      read_seq_a integer not null default 0,
      read_seq_b integer not null default 0,
      unread_a integer not null default 0,
      unread_b integer not null default 0,
      unique (member_a, member_b),
      check (member_a < member_b)
    )`,
    `create index on conversations (member_a, last_message_at, id)`,
    `create index on conversations (member_b, last_message_at, id)`,
    `create index on conversations (member_a) where unread_a > 0`,
    `create index on conversations (member_b) where unread_b > 0`,
    `create index on conversations (started_by, started_at)`,

    `create view conversation_sides as
      select id, member_a as user_id, member_b as partner_id, closed_by, last_seq, last_message_at,
        read_seq_a as read_seq, read_seq_b as partner_read_seq, unread_a as unread
      from conversations
      union all
      select id, member_b, member_a, closed_by, last_seq, last_message_at,
        read_seq_b, read_seq_a, unread_b
      from conversations`,

    `create table messages (
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null,
      id uuid not null,
      sender_id uuid not null,
      client_id uuid not null,
      kind text not null check (kind in ('text', 'date', 'closed', 'reopened')),
      text text,
      date_id uuid,
      warning text,
      sent_at timestamptz not null,
      read_at timestamptz,
      primary key (conversation_id, seq),
      unique (sender_id, client_id),
      check ((text is not null) = (kind = 'text') and (date_id is not null) = (kind = 'date'))
    )`,

    `create table tencent_accounts (
      user_id uuid primary key references users on delete cascade
    )`,
  ]);
}
