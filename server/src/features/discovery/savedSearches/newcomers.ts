import {DAY_MS} from '#contract/common/calendar';
import {CARDS_PER_PAGE} from '#contract/discovery/endpoints';
import {NEWS_DAYS} from '#contract/discovery/savedSearches';
import type {MemberCard} from '#contract/members/views';
import {later} from '../../../services/clock.ts';
import type {Deps} from '../../../services/deps.ts';
import {notFound} from '../../../services/refusal.ts';
import {loadCards} from '../../members/index.ts';
import {liveIndex, rank, searchCriteria, todayAt} from '../../ranking/index.ts';

/** Worked out afresh, so whoever has since hidden, paused or blocked is left out, as in Search. */
export async function newcomersTo(deps: Deps, userId: string, id: string): Promise<MemberCard[]> {
  const {filters, newsFrom, alertedAt} = await deps.db
    .selectFrom('savedSearches')
    .select(['filters', 'newsFrom', 'alertedAt'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  const now = deps.clock.now();
  if (!newsFrom || !alertedAt || alertedAt <= later(now, -NEWS_DAYS * DAY_MS)) return [];

  const {index, viewer} = await deps.use(liveIndex).openFor(userId);
  const ranking = {order: 'newest', boostsAt: null, after: null, limit: CARDS_PER_PAGE} as const;
  const ids = rank(index, viewer, searchCriteria(viewer, todayAt(now), filters), ranking)
    .filter(member => member.rank >= Math.floor(newsFrom.getTime() / 1000))
    .map(member => member.userId);
  const cards = await loadCards(deps.db, deps, viewer, ids);
  return ids.flatMap(memberId => cards.filter(card => card.userId === memberId));
}
