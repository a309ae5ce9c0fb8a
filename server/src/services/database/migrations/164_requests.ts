import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

const folderOf = (side: string) => `(case when archived_${side} then 'archive'
  when requested_of = member_${side} then 'requests' else 'inbox' end)`;

const sideOf = (own: string, other: string) => `
  select id, member_${own} as user_id, member_${other} as partner_id, closed_by, last_seq,
    last_message_at, read_seq_${own} as read_seq,
    case when requested_of = member_${other} then 0 else read_seq_${other} end as partner_read_seq,
    unread_${own} as unread, requested_of, request_entries,
    archived_${own} as archived, muted_${own} as muted, ${folderOf(own)} as folder
  from conversations`;

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // What exists has no `requested_of`, and so counts as accepted.
    `alter table conversations add requested_of uuid,
      add request_entries smallint not null default 0,
      add archived_a boolean not null default false, add archived_b boolean not null default false,
      add muted_a boolean not null default false, add muted_b boolean not null default false`,
    ...['a', 'b'].flatMap(side => [
      `create index conversations_folder_${side}
        on conversations (member_${side}, ${folderOf(side)}, last_message_at, id)`,
      `drop index conversations_member_${side}_idx`,
      `create index conversations_unread_${side} on conversations (member_${side})
        where unread_${side} > 0 and not archived_${side} and not muted_${side}`,
    ]),
    `create or replace view conversation_sides as ${sideOf('a', 'b')} union all ${sideOf('b', 'a')}`,

    `alter table messages add folded boolean not null default false`,
    `create index on messages (sender_id, sent_at)`,
    `alter table dates add folded boolean not null default false`,

    `create table request_settings (
      user_id uuid primary key references users on delete cascade,
      first_contact text not null default 'anyone'
        check (first_contact in ('anyone', 'verified_only', 'matches_only')),
      hidden_words text[] not null default '{}'
    )`,
  ]);
}
