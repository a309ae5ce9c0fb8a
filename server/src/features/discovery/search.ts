import type {Page} from '#contract/common/endpoint';
import type {SearchCount, SearchRequest} from '#contract/discovery/endpoints';
import {activeFilters, withoutFilter} from '#contract/discovery/filters';
import type {MemberCard} from '#contract/members/views';
import type {Deps} from '../../services/deps.ts';
import {count, liveIndex, searchCriteria, todayAt, withAcquaintances} from '../ranking/index.ts';
import {cardPage, type CardList} from './cardPage.ts';
import {mostFruitful} from './mostFruitful.ts';

export async function searchMembers(
  deps: Deps,
  userId: string,
  {cursor, ...request}: SearchRequest & {cursor?: string},
): Promise<Page<MemberCard>> {
  const opened = await deps.use(liveIndex).openFor(userId);
  const list: CardList = {
    name: `search ${JSON.stringify(request)}`,
    order: 'best',
    withBoosts: false,
    criteria: today => searchCriteria(opened.viewer, today, request),
  };
  return cardPage(deps, opened, list, cursor);
}

export async function countMembers(
  deps: Deps,
  userId: string,
  request: SearchRequest,
): Promise<SearchCount> {
  const {index, viewer} = await deps.use(liveIndex).openFor(userId);
  const acquainted = await withAcquaintances(deps.db, viewer);
  const today = todayAt(deps.clock.now());
  const countOf = (filters: SearchRequest) =>
    count(index, acquainted, searchCriteria(viewer, today, filters));

  const found = countOf(request);
  if (found > 0) return {count: found, widen: null};
  const options = activeFilters(request).map(filter => ({
    filter,
    count: countOf(withoutFilter(request, filter)),
  }));
  return {count: 0, widen: mostFruitful(options)};
}
