import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

const OUTLIVES_MEMBER = 'references users deferrable initially deferred';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table cases (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      user_id uuid ${OUTLIVES_MEMBER},
      revision_id uuid,
      priority smallint not null default 1,
      opened_at timestamptz not null,
      arrival bigint generated always as identity,
      claimed_by uuid references users on delete set null,
      claimed_until timestamptz,
      closed_at timestamptz
    )`,
    `create index on cases (priority, opened_at, arrival) include (kind, user_id) where closed_at is null`,
    `create unique index on cases (user_id, kind)
      where closed_at is null and kind in ('profile', 'verification', 'report', 'signal')`,
    `create index on cases (user_id)`,
    `create index on cases (claimed_by) where claimed_by is not null`,
    `create index on cases (closed_at) where closed_at is not null`,

    `create table audit_log (
      id bigint generated always as identity primary key,
      at timestamptz not null,
      action text not null,
      reason text,
      moderator_id uuid ${OUTLIVES_MEMBER},
      user_id uuid ${OUTLIVES_MEMBER}
    )`,
    `create index on audit_log (user_id, id)`,
    `create index on audit_log (moderator_id)`,
    `create index on audit_log (at)`,
    // Age is measured from the newest entry, because the database's clock is not the service's.
    `create function guard_audit_log() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' and old.at < (select max(at) from audit_log) - interval '17520 hours' then
        return old;
      end if;
      raise exception 'the audit log is append-only';
    end $$`,
    `create trigger append_only before update or delete on audit_log
      for each row execute function guard_audit_log()`,
    `create trigger never_emptied before truncate on audit_log execute function guard_audit_log()`,

    `create table notices (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      arrival bigint generated always as identity,
      kind text not null,
      reason text,
      note text,
      after_report boolean not null default false,
      about_user_id uuid ${OUTLIVES_MEMBER},
      subject_id uuid,
      moderator_id uuid references users on delete set null,
      created_at timestamptz not null,
      read_at timestamptz,
      withdrawn_at timestamptz
    )`,
    `create index on notices (user_id, arrival)`,
    `create index on notices (about_user_id, user_id) where about_user_id is not null`,
    `create index on notices (moderator_id) where moderator_id is not null`,
    `create index on notices (created_at)`,

    `create table appeals (
      notice_id uuid primary key references notices on delete cascade,
      case_id uuid unique references cases on delete set null,
      text text not null,
      status text not null default 'pending' check (status in ('pending', 'accepted', 'refused', 'lapsed')),
      answer text
    )`,

    `create table reports (
      id uuid primary key default gen_random_uuid(),
      case_id uuid not null references cases on delete cascade,
      reporter_id uuid references users on delete set null,
      client_id uuid,
      reason text not null,
      text text,
      created_at timestamptz not null,
      profile jsonb,
      photos jsonb not null,
      messages jsonb not null,
      unique (reporter_id, client_id)
    )`,
    `create index on reports (case_id)`,

    `create table public_reports (
      case_id uuid primary key references cases on delete cascade,
      reason text not null,
      location text not null,
      explanation text not null,
      sender_name text,
      sender_email text,
      language text not null
    )`,

    `create table former_members (
      user_id uuid primary key ${OUTLIVES_MEMBER},
      suspended_for text,
      left_at timestamptz not null,
      successor_id uuid ${OUTLIVES_MEMBER}
    )`,
    `create index on former_members (successor_id)`,

    `create table past_addresses (
      address_hash text not null,
      user_id uuid not null ${OUTLIVES_MEMBER},
      primary key (address_hash, user_id)
    )`,
    `create index on past_addresses (user_id)`,

    `create table former_blocks (
      former_id uuid not null references former_members on delete cascade,
      owner_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (former_id, owner_id)
    )`,
    `create index on former_blocks (owner_id)`,

    `create table verifications (
      user_id uuid primary key references users on delete cascade,
      id uuid not null,
      pose text not null,
      expires_at timestamptz not null,
      selfie bytea,
      sent_at timestamptz,
      refused_for text
    )`,

    `create table openers (
      user_id uuid not null references users on delete cascade,
      text_hash text not null,
      sent_at timestamptz not null
    )`,
    `create index on openers (user_id, text_hash)`,

    ...['1 for 21', '22 for 21', '43 for 22'].map(
      bits => `create index on photos ((substring(perceptual_hash from ${bits})::integer))
        include (perceptual_hash, id) where position is not null`,
    ),
    // Accents go before `lower`, which knows only ASCII in some locales.
    `create function name_key(name text) returns text language sql immutable parallel safe
      return lower(translate(regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g'), 'Łł', 'll'))`,
    `create index on profile_revisions (name_key(display_name) text_pattern_ops)`,
  ]);
}
