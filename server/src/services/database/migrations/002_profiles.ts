import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table profile_revisions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      review_status text not null check (review_status in ('pending_review', 'approved', 'rejected')),
      reject_reason text,
      created_at timestamptz not null,
      display_name text not null,
      birth_date date not null,
      gender text not null,
      city_id text not null,
      city text not null,
      lat double precision not null,
      lng double precision not null,
      goal text not null,
      "values" text[] not null,
      interests text[] not null,
      religion text,
      children_wanted text,
      smoking text,
      marital_status text,
      has_children text,
      marriage_timing text,
      relocation text,
      faith_practice text,
      bio text,
      prompts jsonb not null default '[]'
    )`,
    `create index on profile_revisions (user_id)`,

    `create table profiles (
      user_id uuid primary key references users on delete cascade,
      latest_revision_id uuid not null unique references profile_revisions deferrable initially deferred,
      approved_revision_id uuid unique references profile_revisions deferrable initially deferred,
      seeking_gender text[] not null,
      age_min integer not null,
      age_max integer not null,
      max_distance_km integer,
      hide_age boolean not null default false,
      hidden_from_search boolean not null default false,
      paused boolean not null default false,
      open_to_friendship boolean not null default false,
      incognito boolean not null default false,
      hide_last_active boolean not null default false,
      consented_at timestamptz,
      created_at timestamptz not null,
      first_approved_at timestamptz,
      taken_down_at timestamptz,
      verified_at timestamptz,
      boosted_until timestamptz,
      check (age_min <= age_max)
    )`,

    `create table photos (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      position integer,
      review_status text not null default 'pending_review'
        check (review_status in ('pending_review', 'approved', 'rejected')),
      reject_reason text,
      blurhash text not null,
      perceptual_hash bit(64) not null,
      created_at timestamptz not null
    )`,
    `create index on photos (user_id, position)`,

    `create table blocks (
      owner_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (owner_id, target_id),
      check (owner_id <> target_id)
    )`,
    `create index on blocks (target_id, owner_id)`,

    `create table acquaintances (
      owner_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      via text not null check (via in ('wrote', 'friend')),
      primary key (target_id, owner_id, via)
    )`,
    `create index on acquaintances (owner_id)`,
  ]);
}
