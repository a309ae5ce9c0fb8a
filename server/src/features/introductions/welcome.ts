import {warsawDate} from '#contract/common/calendar';
import {INTRODUCTIONS_PER_DAY, introductionsChanged} from '#contract/introductions/endpoints';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {
  discoverCriteria,
  liveIndex,
  loadListings,
  rank,
  todayAt,
  withIds,
} from '../ranking/index.ts';
import {introduce, loadCandidates} from './candidates.ts';
import {introductionsOf} from './introductions.ts';
import {pairNewcomer} from './pairUp.ts';

const NEARBY_KM = 50;
const BEST = {order: 'best', boostsAt: null, after: null, limit: 200} as const;

/** The best of a member's Discover, and the best of its nearer part. */
async function bestFor(deps: Deps, userId: string, today: number): Promise<string[]> {
  const [member] = await loadListings(deps.db, withIds([userId]));
  if (!member) return [];
  const {index} = await deps.use(liveIndex).catchUp();
  return [NEARBY_KM, member.maxDistanceKm].flatMap(maxDistanceKm => {
    const viewer = {...member, maxDistanceKm, blocked: '', previousVisitAt: null};
    return rank(index, viewer, discoverCriteria(viewer, today), BEST).map(best => best.userId);
  });
}

export const welcomeNewcomer: Job<{userId: string}> = {
  name: 'introductions.welcome',
  async run(deps, {userId}) {
    const had = introductionsOf(deps.db, userId).select('memberId').limit(INTRODUCTIONS_PER_DAY);
    if ((await had.execute()).length === INTRODUCTIONS_PER_DAY) return;
    const now = deps.clock.now();
    const today = todayAt(now);
    const best = await bestFor(deps, userId, today);
    await deps.db.transaction().execute(async tx => {
      await tx.selectFrom('introductionProgress').select('day').forUpdate().execute();
      const pool = await loadCandidates(tx, [userId, ...best], now);
      const pairs = await pairNewcomer(pool, userId, today);
      if (pairs.length === 0) return;
      await introduce(tx, pairs, now, now);
      await deps.events.publish(tx, [...new Set(pairs.flat())], introductionsChanged, {});
    });
  },
};

/** If the day's pairing has yet to begin, it will take the member in with everyone else. */
export async function welcomeIfNew(tx: Tx, {clock, queue}: Deps, userId: string): Promise<void> {
  const missedToday = await tx
    .selectFrom('introductionProgress')
    .select('day')
    .where('day', '>=', warsawDate(clock.now()))
    .where(({not, exists}) => not(exists(introductionsOf(tx, userId).select('memberId'))))
    .executeTakeFirst();
  if (missedToday) await queue.enqueue(tx, welcomeNewcomer, {userId});
}
