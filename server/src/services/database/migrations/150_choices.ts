import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table choices (
      owner_id uuid not null references users on delete cascade,
      target_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('like', 'pass')),
      about_kind text check (about_kind in ('photo', 'prompt', 'value')),
      about_id text,
      chosen_at timestamptz not null,
      held boolean not null default false,
      waiting boolean not null default false,
      matched_at timestamptz,
      celebrated boolean not null default false,
      talking boolean not null default false,
      primary key (owner_id, target_id),
      check (owner_id <> target_id),
      check ((about_kind is null) = (about_id is null)),
      check (kind = 'like' or (about_kind is null and matched_at is null and not held and not waiting))
    )`,
    `create index on choices (target_id, owner_id)`,
    // Partial, or the planner takes it to find one pair, and reads all of a member's choices for each card.
    `create index choices_by_time on choices (owner_id, chosen_at, target_id) where isfinite(chosen_at)`,
    `create index choices_held on choices (owner_id) where held`,
    `create index choices_waiting on choices (target_id, chosen_at, owner_id) where waiting`,
    `create index choices_matched on choices (owner_id, matched_at, target_id)
      where matched_at is not null`,
    `create index choices_new on choices (owner_id, matched_at, target_id)
      where matched_at is not null and not talking`,
    `create index choices_unseen on choices (owner_id, matched_at, target_id)
      where matched_at is not null and not celebrated`,

    `create table spent_likes (
      owner_id uuid not null references users on delete cascade,
      target_id uuid references users on delete set null,
      spent_at timestamptz not null
    )`,
    `create index on spent_likes (owner_id, spent_at)`,
    `create index on spent_likes (target_id)`,

    `create function note_match_talking() returns trigger language plpgsql as $$
    begin
      update choices set talking = true where matched_at is not null
        and (owner_id, target_id) in ((new.member_a, new.member_b), (new.member_b, new.member_a));
      return null;
    end $$`,
    `create trigger match_talking after insert on conversations
      for each row execute function note_match_talking()`,

    `alter table acquaintances drop constraint acquaintances_via_check,
      add check (via in ('wrote', 'friend', 'liked'))`,

    // An "interested" that was not returned was given in secret, so it does not become a like.
    `insert into choices (owner_id, target_id, kind, chosen_at, matched_at, celebrated, talking)
      select owner_id, target_id, case when mutual then 'like' else 'pass' end,
        at, case when mutual then at end, mutual,
        mutual and exists (select from conversations pair
          where pair.member_a = introductions.member_a and pair.member_b = introductions.member_b)
      from introductions,
        lateral (select day::timestamp at time zone 'Europe/Warsaw' as at,
          (answer_a = 'interested' and answer_b = 'interested') is true as mutual) facts,
        lateral (values (member_a, member_b, answer_a), (member_b, member_a, answer_b))
          side (owner_id, target_id, answer)
      where answer = 'not_for_me' or (mutual and not exists (select from blocks
        where (blocks.owner_id, blocks.target_id) in ((member_a, member_b), (member_b, member_a))))`,
    // Whoever has gone incognito since was never told that an answer would reveal them.
    `insert into acquaintances (owner_id, target_id, via)
      select owner_id, target_id, 'liked' from choices join profiles on user_id = owner_id
      where kind = 'like' and not incognito`,
  ]);
}
