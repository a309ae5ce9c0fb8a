import {createSlice} from '@reduxjs/toolkit';
import {jwtDecode} from 'jwt-decode';
import type {SessionView} from '#contract/auth/endpoints';
import {
  accountSuspended,
  addSlice,
  sessionClosed,
  sessionStarted,
  store,
  type SessionEnd,
} from '../store';
import {forgetFiles} from '../files';
import {forgetAllPicked} from '../photoPicker';
import {tokenVault} from '../tokens';
import {signOutTokens} from './signOutTokens';

export {signOutTokens};

interface SessionState {
  userId: string | null;
  suspended: boolean;
  /** The account whose session expired, and whose drafts are still on this device. */
  expiredUserId: string | null;
}

const signedOut: SessionState = {userId: null, suspended: false, expiredUserId: null};

export const session = addSlice(
  createSlice({
    name: 'session',
    initialState: signedOut,
    reducers: {reinstated: state => ({...state, suspended: false})},
    extraReducers: builder =>
      builder
        .addCase(sessionStarted, (_, {payload}) => ({...signedOut, userId: payload.userId}))
        .addCase(accountSuspended, state => ({...state, suspended: true}))
        .addCase(sessionClosed, ({userId}, {payload}) => ({
          ...signedOut,
          expiredUserId: payload === 'expired' ? userId : null,
        })),
  }),
  {lifetime: 'device'},
);

const RENEW_EARLY_MS = 30_000;
let access: {token: string; renewAt: number} | null = null;

/** The access token, unless it is about to expire. It is only ever held in memory. */
export function freshAccessToken(): string | null {
  return access && Date.now() < access.renewAt ? access.token : null;
}

/** Takes the tokens of a sign-in or a refresh. A change of account clears the last one's data. */
export async function adoptSession({
  accessToken,
  refreshToken,
  signOutToken,
  userId,
}: SessionView): Promise<void> {
  // The token's own lifetime is used, because the device's clock may be wrong.
  const {exp, iat} = jwtDecode<{exp: number; iat: number}>(accessToken);
  access = {token: accessToken, renewAt: Date.now() + (exp - iat) * 1000 - RENEW_EARLY_MS};
  signOutTokens.actions.issued(signOutToken);

  const before = session.get();
  if ((before.userId ?? before.expiredUserId ?? userId) !== userId) forgetAllPicked();
  if (before.userId !== userId)
    store.dispatch(sessionStarted({userId, sameAccount: before.expiredUserId === userId}));
  // Last, so that signing out while the keychain is busy is not undone.
  if (refreshToken) await tokenVault.write(refreshToken);
}

/** Forgets the session on this device, with all that was kept for it. The server is told later. */
export async function endSession(reason: SessionEnd): Promise<void> {
  if (!session.get().userId) return;
  access = null;
  store.dispatch(sessionClosed(reason));
  await tokenVault.clear();
  forgetFiles();
  // Unsent photos are part of a draft, which waits for the same account.
  if (reason === 'signed_out') forgetAllPicked();
}

/** Wipes what is left of a deleted account, even if its session has expired meanwhile. */
export async function forgetAccount(deletedId: string | null): Promise<void> {
  const {userId, expiredUserId} = session.get();
  if (userId === deletedId) return endSession('signed_out');
  if (expiredUserId !== deletedId) return;
  store.dispatch(sessionClosed('signed_out'));
  forgetAllPicked();
}

/** Gives a way to tell, as a screen closes, that its session did that rather than the member. */
export function watchInterruption(): () => boolean {
  const opened = session.get();
  return () => {
    const {userId, suspended} = session.get();
    return userId !== opened.userId || suspended !== opened.suspended;
  };
}

export function markSuspended(): void {
  const {userId, suspended} = session.get();
  if (userId && !suspended) store.dispatch(accountSuspended());
}

export function markReinstated(): void {
  if (session.get().suspended) session.actions.reinstated();
}
