import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useState} from 'react';
import {LINK_LIFETIME_HOURS} from '#contract/auth/rules';
import {HOUR_MS} from '#contract/common/calendar';
import {addSlice, sessionClosed, sessionStarted} from '../../services/store';

export type Purpose = 'signIn' | 'changeEmail';

interface AwaitedCode {
  purpose: Purpose;
  email: string;
  /** By this device's clock. */
  at: number;
}

/** The mail that this device last asked for, so that a restart comes back to its code. */
export const awaitedCodes = addSlice(
  createSlice({
    name: 'awaitedCode',
    initialState: null as AwaitedCode | null,
    reducers: {sent: (_, {payload}: PayloadAction<AwaitedCode>) => payload, dropped: () => null},
    extraReducers: builder =>
      builder.addCase(sessionStarted, () => null).addCase(sessionClosed, () => null),
  }),
  {lifetime: 'device'},
);

/** Where a code was sent, unless its mail had expired when this screen opened. */
export function useAwaitedAddress(purpose: Purpose): string | null {
  const [since] = useState(() => Date.now() - LINK_LIFETIME_HOURS * HOUR_MS);
  return awaitedCodes.useValue(code =>
    code?.purpose === purpose && code.at > since ? code.email : null,
  );
}
