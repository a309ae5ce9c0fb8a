import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {call, refresh, updateCards} from '../../services/http';
import {randomId} from '../../services/ids';
import {backoffMs, socket} from '../../services/socket';
import {addSlice} from '../../services/store';
import {loadTencentSdk} from '../../services/tencent';
import {liveSlice} from './state/liveSlice';
import {threadsSlice, worthKeeping, type ThreadsState} from './state/threadsSlice';
import {withContents} from './state/upgrades';
import {writingSlice} from './state/writingSlice';
import {createChat} from './sync/chat';
import type {ChatPorts} from './sync/ports';

export const threads = addSlice(threadsSlice, {lifetime: 'memory'});
export const live = addSlice(liveSlice, {lifetime: 'memory'});
export const writing = addSlice(writingSlice, {lifetime: 'account'});

// A bounded copy, so that scrolling through a long history never grows what is written to disk.
const kept = addSlice(
  createSlice({
    name: 'keptThreads',
    initialState: null as ThreadsState | null,
    reducers: {saved: (_, {payload}: PayloadAction<ThreadsState>) => payload},
  }),
  {lifetime: 'session', upgrades: [withContents]},
);

export const chat = createChat({
  call: call as ChatPorts['call'],
  socket,
  threads,
  writing,
  live,
  loadTencentSdk,
  onFirstMessage(partnerId) {
    updateCards(partnerId, {wroteTo: true});
    refresh('likes');
  },
  randomId,
  retryDelayMs: backoffMs,
});

/** Shows what the last run kept, and keeps it up to date. Returns a way to stop. */
export function keepThreads(): () => void {
  const stored = kept.get();
  if (stored && !threads.get().list) threads.actions.restored(stored);
  return threads.watch(
    state => state,
    state => {
      // An older page changes nothing that is kept, and so causes no write.
      if (state.list)
        kept.actions.saved(copyWithStructuralSharing(kept.get(), worthKeeping(state)));
    },
  );
}
