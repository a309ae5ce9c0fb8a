import {useMemo} from 'react';
import {search, type SearchRequest} from '#contract/discovery/endpoints';
import {listNewcomers} from '#contract/discovery/savedSearches';
import {useList, useQuery, type List} from '../../../hooks';

const KEPT_SEARCHES = 1;

/** A kept answer is filed under its request, and the device's position must never be stored. */
export function readOptions({origin}: SearchRequest): {holdPrevious: true; keep?: number} {
  return {holdPrevious: true, keep: origin ? undefined : KEPT_SEARCHES};
}

/** Those whom a saved search's alert announced come first, since by score they could be anywhere. */
export function useResults(
  body: SearchRequest,
  savedId: string | undefined,
): {found: List<typeof search>; newIds: string[]} {
  const list = useList(search, {body}, readOptions(body));
  const news = useQuery(listNewcomers, savedId ? {params: {id: savedId}} : null).data;
  const newcomers = savedId ? news?.items : undefined;
  const {items, newIds} = useMemo(() => {
    const ids = newcomers?.map(card => card.userId) ?? [];
    const others = list.items?.filter(card => !ids.includes(card.userId));
    return {newIds: ids, items: others && [...(newcomers ?? []), ...others]};
  }, [list.items, newcomers]);
  return {found: {...list, items}, newIds};
}
