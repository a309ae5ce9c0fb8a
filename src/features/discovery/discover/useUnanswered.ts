import uniqBy from 'lodash/uniqBy';
import {useEffect} from 'react';
import type {discover} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import type {List} from '../../../hooks';
import type {FeaturedCard} from './MemberList';

/** A long list keeps its place rather than reload, so the cards that she answers are taken out here. */
export function useUnanswered(
  list: List<typeof discover>,
  featured: FeaturedCard[],
): MemberCard[] | undefined {
  const loaded = list.items && [...featured.map(one => one.card), ...list.items];
  const items = loaded && uniqBy(loaded, 'userId').filter(card => !card.choice && !card.wroteTo);
  const ranOut = items?.length === 0 && list.hasMore;
  useEffect(() => {
    if (ranOut && !list.error) list.loadMore();
  }, [ranOut, list]);
  return ranOut ? undefined : items;
}
