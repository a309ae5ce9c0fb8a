import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addSlice, sessionClosed} from '../store';

interface SignOutTokens {
  current: string | null;
  /** Of sessions that this device has left, until the server has heard of it. */
  owed: string[];
}

const initialState: SignOutTokens = {current: null, owed: []};

function leaveCurrent(tokens: SignOutTokens) {
  if (tokens.current) tokens.owed.push(tokens.current);
  tokens.current = null;
}

/** A token names nobody and can only end its session, so it may outlast the account's data. */
export const signOutTokens = addSlice(
  createSlice({
    name: 'signOutTokens',
    initialState,
    reducers: {
      issued(tokens, {payload}: PayloadAction<string>) {
        if (tokens.current === payload) return;
        leaveCurrent(tokens);
        tokens.current = payload;
      },
      delivered(tokens, {payload}: PayloadAction<string>) {
        tokens.owed = tokens.owed.filter(token => token !== payload);
      },
    },
    extraReducers: builder => builder.addCase(sessionClosed, leaveCurrent),
  }),
  {lifetime: 'device'},
);
