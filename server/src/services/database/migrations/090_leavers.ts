import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    // The one change allowed: an entry may stop naming a member who has left.
    `create function guard_audit_entry() returns trigger language plpgsql as $$
      begin
        if new.user_id is null and to_jsonb(new) - 'user_id' = to_jsonb(old) - 'user_id'
          and exists (select from users where id = old.user_id and status = 'deleted') then
          return new;
        end if;
        raise exception 'the audit log is append-only';
      end $$`,
    `create trigger never_changed before update on audit_log
      for each row execute function guard_audit_entry()`,
    `create or replace trigger append_only before delete on audit_log
      for each row execute function guard_audit_log()`,
  ]);
}
