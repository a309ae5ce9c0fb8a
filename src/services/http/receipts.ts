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
  /** The run of the app that still waits for the answer, and will tell the member itself. */
  awaitedBy?: string;
}

let instance: string | undefined;

/** Names this run of the app. */
export function appInstance(): string {
  return (instance ??= randomId());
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

export const isUnattended = ({awaitedBy}: OpenWrite): boolean => awaitedBy !== appInstance();

export const isDeletion = ({route}: {route: string}): boolean => route === routeOf(deleteMe);

let lastTries: {asked: string; url: string; file: CallOptions['file']; key: string; at: number}[] =
  [];

type OutcomeListener = (key: string, done: boolean) => void;
const outcomeListeners = new Set<OutcomeListener>();

/** Tells what became of each unconfirmed write, once that is known. Returns a way to stop. */
export function onLateOutcome(listener: OutcomeListener): () => void {
  outcomeListeners.add(listener);
  return () => outcomeListeners.delete(listener);
}

/** Asks whether a write took effect, without sending it again. Undefined while nobody knows. */
export async function tookEffect(write: OpenWrite): Promise<boolean | undefined> {
  const request = requestOf(findReceipt, {body: {key: write.key}});
  const {data} = await send<OutputOf<typeof findReceipt>>(request);
  if (!data || data.outcome === 'running') return undefined;
  openWrites.actions.closed(write.key);
  const done = data.outcome === 'done';
  // However long the outage was, the next try must get this write's answer and not run again.
  lastTries = lastTries.map(tried =>
    tried.key === write.key ? {...tried, at: Date.now()} : tried,
  );
  if (done && isDeletion(write)) await forgetAccount(write.userId);
  outcomeListeners.forEach(listener => listener(write.key, done));
  return done;
}

interface Receipt {
  key: string;
  tookEffect(): Promise<boolean | undefined>;
  /** Keeps the key for the member's next try, and with `askLater` has the outcome found and told. */
  leaveOpen(options: {askLater: boolean}): void;
  close(): void;
}

/**
 * The key for a write: a new one, unless the member is trying again what must not run twice. It is
 * stored before the write leaves, in case the app is closed meanwhile.
 */
export function openReceipt(
  {route, url, body}: ApiRequest,
  {file, runsOnce}: {file: CallOptions['file']; runsOnce: boolean},
): Receipt {
  const {userId} = session.get();
  const asked = JSON.stringify([userId, route, url, body]);
  const isOpen = (key: string) => openWrites.get().writes.some(write => write.key === key);
  lastTries = lastTries.filter(({key, at}) => Date.now() - at < SAME_WRITE_MS || isOpen(key));
  const earlier = lastTries.find(tried => tried.asked === asked && tried.file === file);
  const write = {key: earlier?.key ?? randomId(), route, userId};
  // An upload shows its own state, and a stranger needs the answer itself.
  const isTold = userId !== null && !file;
  if (isTold) openWrites.actions.opened({...write, awaitedBy: appInstance()});
  return {
    key: write.key,
    tookEffect: () => tookEffect(write),
    leaveOpen({askLater}) {
      if (runsOnce && !earlier) lastTries.push({asked, url, file, key: write.key, at: Date.now()});
      const now = session.get();
      if (askLater && isTold && userId === (now.userId ?? now.expiredUserId))
        openWrites.actions.opened(write);
      else openWrites.actions.closed(write.key);
    },
    close() {
      // An answered write may undo a lost one to the same address, which is then meant anew.
      lastTries = lastTries.filter(tried => tried.url !== url || tried.file !== file);
      openWrites.actions.closed(write.key);
    },
  };
}
