import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import {listMatches, type Match} from '#contract/matches/endpoints';
import {useList, type List} from '../../hooks';
import {addSlice} from '../../services/store';

export const unseenMatches = addSlice(
  createSlice({
    name: 'unseenMatches',
    // `shownIds` covers the time until the server's list leaves a shown match out.
    initialState: {matches: [] as Match[], shownIds: [] as string[]},
    reducers: {
      listed: ({shownIds}, {payload: matches}: PayloadAction<Match[]>) => ({
        matches,
        shownIds: shownIds.filter(id => matches.some(({userId}) => userId === id)),
      }),
      shown(state, {payload: userId}: PayloadAction<string>) {
        state.shownIds.push(userId);
      },
    },
  }),
  {lifetime: 'memory'},
);

/** One list for the whole app, so that no page needs a request of its own. */
export function useFreshMatches(): List<typeof listMatches> {
  return useList(listMatches, {query: {only: 'fresh'}}, {keep: 1, reuse: true});
}

export function UnseenMatchesWatch(): null {
  const {items, error, isFetching, loadMore} = useFreshMatches();
  // A kept copy may hold a match that another device has celebrated since.
  const current = isFetching || error ? undefined : items;
  const readOn = useEffectEvent(loadMore);
  useEffect(() => {
    if (!current) return;
    unseenMatches.actions.listed(current.filter(match => match.isUnseen));
    if (current.at(-1)?.isUnseen) readOn();
  }, [current]);
  return null;
}
