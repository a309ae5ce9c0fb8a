import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

const PARTS = 64;

const dayOf = (row: string) => `date(${row}.last_active_at at time zone 'Europe/Warsaw')`;

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table profiles add own_country_only boolean not null default false`,
    `alter table users add previous_visit_at timestamptz`,
    `create trigger log_ranking_activity after update of last_active_at on users
      for each row when (${dayOf('old')} <> ${dayOf('new')}) execute function log_ranking_change()`,

    `drop index acquaintances_owner_id_idx`,
    `create index on acquaintances (owner_id, target_id)`,
    `create index acquaintances_written_to on acquaintances (owner_id, target_id) where via = 'wrote'`,
    `alter table profiles add number integer generated always as identity`,
    // Thousands of answers are read from a few rows, and a new one rewrites only a small one.
    `create table answered_profiles (
      owner_id uuid not null references users on delete cascade,
      part smallint not null,
      numbers integer[] not null,
      primary key (owner_id, part)
    )`,
    `insert into answered_profiles
      select owner_id, number % ${PARTS}, array_agg(number)
      from (select owner_id, target_id from choices
        union select owner_id, target_id from acquaintances where via = 'wrote') answers
      join profiles on user_id = target_id group by 1, 2`,
    // While either member is being deleted nothing is found, and a number left behind names nobody.
    `create function note_answer() returns trigger language plpgsql as $$
    declare
      owner uuid := coalesce(new.owner_id, old.owner_id);
      target uuid := coalesce(new.target_id, old.target_id);
      profile integer := (select number from profiles join users on id = user_id
        where user_id = target and exists (select from users where id = owner));
    begin
      if profile is null then return null; end if;
      if exists (select from choices where owner_id = owner and target_id = target) or exists (
        select from acquaintances where owner_id = owner and target_id = target and via = 'wrote')
      then
        insert into answered_profiles as known values (owner, profile % ${PARTS}, array[profile])
          on conflict (owner_id, part)
          do update set numbers = array_remove(known.numbers, profile) || profile;
      else
        update answered_profiles set numbers = array_remove(numbers, profile)
          where owner_id = owner and part = profile % ${PARTS};
      end if;
      return null;
    end $$`,
    `create trigger note_answer after insert or delete on choices
      for each row execute function note_answer()`,
    `create trigger note_answer_insert after insert on acquaintances
      for each row when (new.via = 'wrote') execute function note_answer()`,
    `create trigger note_answer_delete after delete on acquaintances
      for each row when (old.via = 'wrote') execute function note_answer()`,
  ]);
}
