import {DAY_MS} from '#contract/common/calendar';
import type {Page} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {CARDS_PER_PAGE, type DiscoverOrder} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {Refusal} from '../../services/refusal.ts';
import {loadCards} from '../members/index.ts';
import {
  isBoosted,
  rank,
  todayAt,
  type Criteria,
  type Opened,
  type Position,
} from '../ranking/index.ts';

export interface CardList {
  /** Tells this list from the viewer's others. */
  name: string;
  order: DiscoverOrder;
  withBoosts: boolean;
  criteria(today: number): Criteria;
}

interface Cursor extends Position {
  /** Ages and boosts are judged as of the first page, so that time alone moves nobody. */
  openedAt: number;
}

const CURSOR_LIFETIME_MS = DAY_MS;

export async function cardPage(
  deps: Deps,
  {index, viewer}: Opened,
  list: CardList,
  cursor: string | undefined,
): Promise<Page<MemberCard>> {
  // A cursor is good only while the viewer's side of the match stays as it was.
  const side = {...viewer, blocked: null, answered: null, previousVisitAt: null};
  const key = JSON.stringify([list.name, list.order, side]);
  const after = readCursor<Cursor>(deps.signer, key, cursor) ?? null;
  const now = deps.clock.now().getTime();
  const openedAt = after?.openedAt ?? now;
  if (now - openedAt > CURSOR_LIFETIME_MS) throw new Refusal(commonErrors.invalid_cursor);

  const found = rank(index, viewer, list.criteria(todayAt(new Date(openedAt))), {
    order: list.order,
    boostsAt: list.withBoosts ? openedAt / 1000 : null,
    after,
    limit: CARDS_PER_PAGE + 1,
  });
  const ids = found.map(member => member.userId);
  const loaded = await loadCards(deps.db, deps, viewer, ids);
  const cards = new Map(loaded.map(card => [card.userId, card]));
  const page = toPage(
    deps.signer,
    key,
    found.filter(member => !member.incognito || cards.has(member.userId)),
    CARDS_PER_PAGE,
    (last): Cursor => ({rank: last.rank, userId: last.userId, openedAt}),
  );
  const items = page.items.flatMap(member => {
    const card = cards.get(member.userId);
    const newcomer = (index.joinedAt(member.userId) ?? 0) > (viewer.previousVisitAt ?? Infinity);
    return card ? {...card, boosted: isBoosted(member), newcomer} : [];
  });
  return {items, nextCursor: page.nextCursor};
}
