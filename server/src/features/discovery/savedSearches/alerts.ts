import {sql, type ExpressionBuilder} from 'kysely';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import type {SearchFilters} from '#contract/discovery/filters';
import {later} from '../../../services/clock.ts';
import type {Db, Tables, Tx} from '../../../services/database/database.ts';
import type {Deps, Job} from '../../../services/deps.ts';
import {
  loadListings,
  MemberIndex,
  rank,
  searchCriteria,
  todayAt,
  viewerJson,
  type Viewer,
} from '../../ranking/index.ts';
import {takesPushes} from '../../notifications/index.ts';
import {notificationRequested} from '../../signals.ts';
import {townById} from '../../towns/index.ts';
import {linkTo, mailAlert} from './alertMail.ts';

const BATCH = 200;
/** An approval is stamped before it commits, so the newest ones are left for the next run. */
const SETTLING_MS = MINUTE_MS;

interface Run {
  now: Date;
  /** Members first approved before this whole second are looked at. */
  until: Date;
}

function isDue({now, until}: Run) {
  return (row: ExpressionBuilder<Tables, 'savedSearches'>) =>
    row('alertFrom', '<', until).and(
      row('alertedAt', 'is', null).or('alertedAt', '<=', later(now, -DAY_MS)),
    );
}

/** A small index of those who joined since the oldest due alert was last checked. The incognito are news to nobody. */
async function loadNewcomers(db: Db, run: Run): Promise<MemberIndex> {
  const oldest = db
    .selectFrom('savedSearches')
    .select(row => row.fn.min('alertFrom').as('alertFrom'))
    .where(isDue(run));
  const joined = sql`first_approved_at >= ${oldest} and first_approved_at < ${run.until}`;
  const newcomers = new MemberIndex();
  for (const listing of await loadListings(db, sql`${joined} and not incognito`))
    newcomers.add(listing);
  return newcomers;
}

function hasNews(
  newcomers: MemberIndex,
  today: number,
  {viewer, filters, alertFrom}: {viewer: Viewer | null; filters: SearchFilters; alertFrom: Date},
): boolean {
  if (!viewer || (filters.cityId !== undefined && !townById(filters.cityId))) return false;
  const ranking = {order: 'newest', boostsAt: null, after: null, limit: 1} as const;
  const [newest] = rank(newcomers, viewer, searchCriteria(viewer, today, filters), ranking);
  return newest !== undefined && newest.rank >= Math.floor(alertFrom.getTime() / 1000);
}

/** Returns the id of the last search that it checked, or nothing if it checked none. */
async function checkBatch(tx: Tx, deps: Deps, run: Run, newcomers: MemberIndex, afterId: string) {
  const activeOwner = sql`(select id from users where id = saved_searches.user_id and status = 'active')`;
  const searches = await tx
    .selectFrom('savedSearches')
    .select(['id', 'userId', 'filters', 'alertFrom', viewerJson(activeOwner).as('viewer')])
    .where(isDue(run))
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(BATCH)
    .forUpdate()
    .skipLocked()
    .$narrowType<{alertFrom: Date}>()
    .execute();
  const today = todayAt(run.now);
  const withNews = searches.filter(search => hasNews(newcomers, today, search));

  for (const {id, userId} of withNews) {
    const key = `search-alert:${id}:${run.until.getTime()}`;
    // A locked screen shows this to anyone, and a search's name often spells out its filters.
    const notification = {
      userId,
      key,
      text: 'server/discovery:alertMail.news',
      link: linkTo(id),
    } as const;
    // Should a phone's token turn out dead, the alert joins the member's other news.
    const mail = (await takesPushes(tx, deps, userId)) ? undefined : 'own';
    await deps.emit(tx, notificationRequested, {...notification, kind: 'matches', mail});
    if (mail) await deps.queue.enqueue(tx, mailAlert, {id});
  }
  const among = (rows: {id: string}[]) => sql<boolean>`id = any(${rows.map(row => row.id)})`;
  await tx
    .updateTable('savedSearches')
    .set({
      alertFrom: run.until,
      alertedAt: sql`case when ${among(withNews)} then ${run.now} else alerted_at end`,
      newsFrom: sql`case when ${among(withNews)} then alert_from else news_from end`,
    })
    .where(among(searches))
    .execute();
  return searches.at(-1)?.id;
}

/**
 * A match is news once: when the member is first approved. One who comes into an age range by
 * having a birthday is not, since the alert would give the birthday away.
 */
export const sendSearchAlerts: Job = {
  name: 'saved-searches.alert',
  cron: '20 9-20 * * *',
  async run(deps) {
    const now = deps.clock.now();
    const run = {now, until: later(now, -SETTLING_MS - now.getMilliseconds())};
    const newcomers = await loadNewcomers(deps.db, run);
    let lastId: string | undefined = '0'.repeat(32);
    while (lastId) {
      const afterId: string = lastId;
      lastId = await deps.db
        .transaction()
        .execute(tx => checkBatch(tx, deps, run, newcomers, afterId));
    }
  },
};
