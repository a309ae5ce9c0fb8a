import type {Db} from '../database.ts';
import {runStatements} from '../statements.ts';

// As rows, evidence of any length can be read a page at a time. What is stored already stays whole.
export function up(db: Db): Promise<void> {
  return runStatements(db, [
    `create table evidence_messages (
      report_id uuid not null references reports on delete cascade,
      position integer not null,
      from_reported boolean not null,
      kind text not null,
      text text,
      sent_at timestamptz not null,
      primary key (report_id, position)
    )`,
    `insert into evidence_messages
      select reports.id, position - 1, (message->>'fromReported')::boolean, message->>'kind',
        message->>'text', (message->>'sentAt')::timestamptz
      from reports, jsonb_array_elements(messages) with ordinality as frozen (message, position)`,
    `alter table reports drop column messages, add column known_as text`,
  ]);
}
