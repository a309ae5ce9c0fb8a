import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {deleteMe} from '#contract/account/endpoints';
import {MINUTE_MS} from '#contract/common/calendar';
import type {OutputOf} from '#contract/common/endpoint';
import {findReceipt} from '#contract/system/endpoints';
import {randomId} from '../ids';
import {forgetAccount, session} from '../session';
import {addSlice} from '../store';
import {requestOf, routeOf, send} from './client';
import type {ApiRequest, CallOptions} from './types';

/** For so long, the same write counts as another try at one whose answer was lost. */
const SAME_WRITE_MS = 5 * MINUTE_MS;
const OPEN_MAX = 20;

interface OpenWrite {
  key: string;
  route: string;
  userId: string | null;
}

/** Writes whose outcome is still unknown. They outlast an ended session, as a deletion ends it. */
export const openWrites = addSlice(
  createSlice({
    name: 'openWrites',
    initialState: {writes: [] as OpenWrite[]},
    reducers: {
      opened: ({writes}, {payload}: PayloadAction<OpenWrite>) => ({
        writes: [...writes.filter(({key}) => key !== payload.key), payload].slice(-OPEN_MAX),
      }),
      closed(state, {payload: key}: PayloadAction<string>) {
        const at = state.writes.findIndex(write => write.key === key);
        if (at >= 0) state.writes.splice(at, 1);
      },
    },
  }),
  {lifetime: 'account'},
);

export const isDeletion = ({route}: {route: string}): boolean => route === routeOf(deleteMe);

/** Asks whether a write took effect, without sending it again. Undefined while nobody knows. */
export async function tookEffect(write: OpenWrite): Promise<boolean | undefined> {
  const request = requestOf(findReceipt, {body: {key: write.key}});
  const {data} = await send<OutputOf<typeof findReceipt>>(request);
  if (!data || data.outcome === 'running') return undefined;
  openWrites.actions.closed(write.key);
  if (data.outcome === 'done' && isDeletion(write)) await forgetAccount(write.userId);
  return data.outcome === 'done';
}

let lastTries: {asked: string; url: string; file: CallOptions['file']; key: string; at: number}[] =
  [];

interface Receipt {
  key: string;
  tookEffect(): Promise<boolean | undefined>;
  /** Keeps the key for the member's next try. */
  keep(): void;
  /** Has the outcome asked for, and told, once the server can be reached. */
  askLater(): void;
  close(): void;
}

/** The key for a write: a new one, unless the member is trying again after a lost answer. */
export function receiptFor({route, url, body}: ApiRequest, file: CallOptions['file']): Receipt {
  const {userId} = session.get();
  const asked = JSON.stringify([userId, route, url, body]);
  lastTries = lastTries.filter(({at}) => Date.now() - at < SAME_WRITE_MS);
  const earlier = lastTries.find(tried => tried.asked === asked && tried.file === file);
  const write = {key: earlier?.key ?? randomId(), route, userId};
  return {
    key: write.key,
    tookEffect: () => tookEffect(write),
    keep() {
      if (!earlier) lastTries.push({asked, url, file, key: write.key, at: Date.now()});
    },
    askLater() {
      const now = session.get();
      // An upload shows its own state, and a stranger needs the answer itself.
      if (userId && !file && userId === (now.userId ?? now.expiredUserId))
        openWrites.actions.opened(write);
    },
    close() {
      // An answered write may undo a lost one to the same address, which is then meant anew.
      lastTries = lastTries.filter(tried => tried.url !== url || tried.file !== file);
      openWrites.actions.closed(write.key);
    },
  };
}
