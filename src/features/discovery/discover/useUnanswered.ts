import uniqBy from 'lodash/uniqBy';
import {useEffect} from 'react';
import {listAnswered, type discover} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import {useCatchUp, type List} from '../../../hooks';
import {call, updateCards} from '../../../services/http';
import type {FeaturedCard} from './MemberList';

async function showLatestAnswers() {
  const {data} = await call(listAnswered, {query: {}});
  for (const {userId, choice, wroteTo} of data?.items ?? []) updateCards(userId, {choice, wroteTo});
}

/**
 * Boosted cards, the featured ones, then the rest. A long list keeps its place rather than reload,
 * so the cards that she answers are taken out here.
 */
export function useUnanswered(
  list: List<typeof discover>,
  featured: FeaturedCard[],
): MemberCard[] | undefined {
  const loaded = list.items && [
    ...list.items.filter(card => card.boosted),
    ...featured.map(one => one.card),
    ...list.items,
  ];
  const items = loaded && uniqBy(loaded, 'userId').filter(card => !card.choice && !card.wroteTo);
  const ranOut = items?.length === 0 && list.hasMore;
  useEffect(() => {
    if (ranOut && !list.error) list.loadMore();
  }, [ranOut, list]);
  useCatchUp(() => {
    if (list.firstPage !== list.lastPage) void showLatestAnswers();
  });
  return ranOut ? undefined : items;
}
