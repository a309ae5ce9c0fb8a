import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {listMatches, type Match} from '#contract/matches/endpoints';
import {useList} from '../../hooks';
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

/** Reads the list once for the whole app, so that no page needs a request of its own. */
export function UnseenMatchesWatch(): null {
  const {items} = useList(listMatches, {query: {only: 'unseen'}});
  useEffect(() => {
    if (items) unseenMatches.actions.listed(items);
  }, [items]);
  return null;
}
