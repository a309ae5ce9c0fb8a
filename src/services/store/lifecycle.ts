import {createAction} from '@reduxjs/toolkit';

/** `expired` keeps what the member was writing, in case the same account signs in again. */
export type SessionEnd = 'signed_out' | 'expired';

export const sessionStarted = createAction<{userId: string; sameAccount: boolean}>(
  'session/started',
);
export const sessionClosed = createAction<SessionEnd>('session/closed');
export const copiesOutdated = createAction('session/copiesOutdated');
export const accountSuspended = createAction('session/suspended');
