import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `alter table cases add column outcome text`,
    // An item was closed a moment before its decision was logged.
    `update cases set outcome = case (
        select action from audit_log
        where at between closed_at and closed_at + interval '1 minute'
          and action in ('dismissed', 'report_upheld', 'taken_down', 'suspended')
        order by audit_log.user_id is distinct from cases.user_id, at, audit_log.id limit 1)
      when 'dismissed' then 'dismissed' else 'upheld' end
    where kind in ('report', 'public_report') and closed_at is not null`,
    `create index on cases (closed_at, arrival) where outcome is not null`,

    `alter table notices add column report_case_id uuid references cases on delete set null`,
    `create index on notices (report_case_id) where report_case_id is not null`,
    `update notices set report_case_id = (
      select id from cases
      where user_id = notices.user_id and outcome = 'upheld' and closed_at <= notices.created_at
      order by closed_at desc, arrival desc limit 1)
    where after_report`,

    `alter table profile_revisions add column former_birth_date date`,

    `drop index profile_revisions_name_key_idx`,
    `create index on profile_revisions ((name_key(display_name)) collate "C", user_id)`,
    `create index on profile_revisions (city_id, (name_key(display_name)) collate "C", user_id)`,
  ]);
}
