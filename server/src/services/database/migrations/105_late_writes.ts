import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// `guardLeavers` attaches these to every table.
export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // The lock waits for a deletion that is under way, and makes a later one wait and cascade.
    `create function has_left(member uuid) returns boolean language plpgsql strict as $$
    begin
      perform from users where id = member and status <> 'deleted' for key share;
      return not found;
    end $$`,
    `create function refuse_late_write() returns trigger language plpgsql as $$
    begin
      raise foreign_key_violation using message = tg_table_name || ' names a member who has left';
    end $$`,
    // What the nightly job of earlier releases had not reached yet.
    `do $$ declare link record; begin
      for link in
        select conrelid::regclass as owned, attname
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where confrelid = 'users'::regclass and confdeltype = 'c'
          and conrelid <> 'coin_ledger'::regclass
          and (conrelid, attname) <> ('blocks'::regclass, 'target_id')
      loop
        execute format('delete from %s where %I in (select id from users where status = ''deleted'')',
          link.owned, link.attname);
      end loop;
      if to_regclass('pgboss.schedule') is not null then
        delete from pgboss.schedule where name = 'leavers.erase-late-writes';
        delete from pgboss.job where name = 'leavers.erase-late-writes';
      end if;
    end $$`,
  ]);
}
