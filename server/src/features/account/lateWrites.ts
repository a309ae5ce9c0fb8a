import {sql} from 'kysely';
import {DAY_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import {anyId} from '../../services/database/anyId.ts';
import type {Job} from '../../services/deps.ts';

/** Long enough to make up for nights on which no server ran. */
const LOOK_BACK_MS = 7 * DAY_MS;

// Blocking someone who has left is the blocker's own doing, and stays.
const erasedWithAMember = sql<{owned: string; link: string}>`
  select conrelid::regclass::text as owned, attname as link
  from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
  where confrelid = 'users'::regclass and confdeltype = 'c'
    and (conrelid, attname) <> ('blocks'::regclass, 'target_id')`;

/** A request that was under way during a deletion can still save something for the empty account. */
export const eraseLateWrites: Job = {
  name: 'leavers.erase-late-writes',
  cron: '45 3 * * *',
  async run({db, clock}) {
    const leavers = await db
      .selectFrom('users')
      .select('id')
      .where('status', '=', 'deleted')
      .where('createdAt', '>', later(clock.now(), -LOOK_BACK_MS))
      .execute();
    const anyLeaver = anyId(leavers.map(leaver => leaver.id));
    for (const {owned, link} of (await erasedWithAMember.execute(db)).rows) {
      await sql`delete from ${sql.table(owned)} where ${sql.ref(link)} = ${anyLeaver}`.execute(db);
    }
  },
};
