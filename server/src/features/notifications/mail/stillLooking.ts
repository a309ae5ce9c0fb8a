import {sql} from 'kysely';
import {DAY_MS} from '#contract/common/calendar';
import {REST_AFTER_DAYS} from '#contract/members/rest';
import {later} from '../../../services/clock.ts';
import type {Deps, Job} from '../../../services/deps.ts';
import {say} from '../../../services/say.ts';
import {isResting} from '../../members/index.ts';
import {loadSubscriber, mailSubscriber} from './send.ts';

const ASKED_AFTER_DAYS = REST_AFTER_DAYS - 5;
const MEMBERS_AT_ONCE = 500;

/** Rest changes nothing for a profile that is out of Discover already. */
const isOnShow = sql<boolean>`exists (
  select from profiles where user_id = users.id
    and approved_revision_id is not null and taken_down_at is null and not paused)`;

const mailStillLooking: Job<{userId: string; lastVisit: number}> = {
  name: 'mail.still-looking',
  batchSize: 4,
  async run(deps, {userId, lastVisit}) {
    const {db, clock, settings} = deps;
    const stillAway = await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('lastActiveAt', '<', later(clock.now(), -ASKED_AFTER_DAYS * DAY_MS))
      .where(isOnShow)
      .where(({not}) => not(isResting(clock.now())))
      .executeTakeFirst();
    const subscriber = stillAway && (await loadSubscriber(db, userId));
    if (!subscriber?.wants.account) return;

    const {language} = subscriber;
    await mailSubscriber(deps, subscriber, {
      key: `still looking ${lastVisit}`,
      subject: say('server/notifications:stillLooking.subject', language),
      paragraphs: [
        say('server/notifications:stillLooking.why', language, {days: REST_AFTER_DAYS}),
        `${say('server/notifications:stillLooking.yes', language)}\n${settings.publicUrl}/discover`,
        say('server/notifications:stillLooking.no', language),
      ],
    });
  },
};

/** Resolves to the last visits of those whom it took, who were all last here at `from` or later. */
function askSome(deps: Deps, now: Date, from: Date): Promise<Date[]> {
  return deps.db.transaction().execute(async tx => {
    const {rows} = await sql<{userId: string; askedAfterVisitAt: Date}>`
      insert into mailings (user_id, asked_after_visit_at)
      select id, last_active_at from users
      where last_active_at >= ${from} and last_active_at < ${later(now, -ASKED_AFTER_DAYS * DAY_MS)}
        and not ${isResting(now)} and status = 'active' and ${isOnShow}
        and not exists (select from mailings
          where user_id = users.id and asked_after_visit_at = last_active_at)
      order by last_active_at limit ${MEMBERS_AT_ONCE} for key share
      on conflict (user_id) do update set asked_after_visit_at = excluded.asked_after_visit_at
        where mailings.asked_after_visit_at is distinct from excluded.asked_after_visit_at
      returning user_id, asked_after_visit_at`.execute(tx);
    for (const {userId, askedAfterVisitAt} of rows) {
      const lastVisit = askedAfterVisitAt.getTime();
      await deps.queue.enqueue(tx, mailStillLooking, {userId, lastVisit});
    }
    return rows.map(row => row.askedAfterVisitAt);
  });
}

/** Reads only the few days before rest, so those who are long gone cost nothing and get nothing. */
export const askWhoIsStillLooking: Job = {
  name: 'mail.ask-still-looking',
  cron: '7 17 * * *',
  async run(deps) {
    const now = deps.clock.now();
    // Rest begins at a midnight, which may be up to a day and an hour later than this.
    let from = later(now, -(REST_AFTER_DAYS + 2) * DAY_MS);
    for (let visits; (visits = await askSome(deps, now, from)).length > 0;) {
      from = new Date(Math.max(...visits.map(Number)));
    }
  },
};

export const stillLookingJobs = [askWhoIsStillLooking, mailStillLooking];
