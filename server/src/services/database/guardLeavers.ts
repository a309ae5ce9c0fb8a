import {sql} from 'kysely';
import type {Db} from './database.ts';

/**
 * A deleted member leaves an empty row in `users`, which would satisfy a foreign key. So every
 * column that a deletion clears gets a trigger that refuses such a row, also in tables yet to come.
 * The exception is blocking someone who has left, which is the blocker's own doing.
 */
export async function guardLeavers(db: Db): Promise<void> {
  await sql`do $$ declare link record; begin
    perform pg_advisory_xact_lock(hashtext('guard leavers'));
    for link in
      select conrelid::regclass as owned, attname
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid = 'users'::regclass and confdeltype in ('c', 'n')
        and (conrelid, attname) <> ('blocks'::regclass, 'target_id')
        and not exists (select from pg_trigger where tgrelid = conrelid and tgname = 'present_' || attname)
    loop
      execute format(
        'create trigger %I after insert or update of %2$I on %3$s
          for each row when (has_left(new.%2$I)) execute function refuse_late_write()',
        'present_' || link.attname, link.attname, link.owned);
    end loop;
  end $$`.execute(db);
}
