import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {addSlice} from '../store';

interface Copy {
  key: string;
  data: unknown;
}

/** The last answers of each route, newest first, for reading offline and painting at once. */
export const kept = addSlice(
  createSlice({
    name: 'keptAnswers',
    initialState: {} as Record<string, Copy[] | undefined>,
    reducers: {
      stored(state, {payload}: PayloadAction<Copy & {route: string; limit: number}>) {
        const {route, limit, key, data} = payload;
        // Any change writes the whole shelf, so an answer that is kept already must not be one.
        const newest = original(state)?.[route]?.[0];
        if (newest && copyWithStructuralSharing(newest, {key, data}) === newest) return;
        const others = state[route]?.filter(copy => copy.key !== key) ?? [];
        state[route] = [{key, data}, ...others].slice(0, limit);
      },
      dropped(state, {payload: {route, key}}: PayloadAction<{route: string; key: string}>) {
        state[route] = state[route]?.filter(copy => copy.key !== key);
      },
      cleared: (state, {payload: spared}: PayloadAction<string[]>) =>
        Object.fromEntries(spared.map(route => [route, state[route]])),
    },
  }),
  {lifetime: 'session'},
);
