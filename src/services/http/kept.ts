import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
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
        const others = state[route]?.filter(copy => copy.key !== key) ?? [];
        state[route] = [{key, data}, ...others].slice(0, limit);
      },
      dropped(state, {payload: {route, key}}: PayloadAction<{route: string; key: string}>) {
        state[route] = state[route]?.filter(copy => copy.key !== key);
      },
    },
  }),
  {lifetime: 'session'},
);
