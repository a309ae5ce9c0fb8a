import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '../../../services/http/types';
import type {TencentStatus} from '../../../services/tencent/types';
import type {About} from './threadsSlice';

/** What is true only of this moment. */
export interface LiveState {
  /** By partner: why the last attempt to write came back to the composer. */
  setbacks: Record<string, ApiError>;
  /** By partner: the number of the last message when they were seen typing the next. */
  typing: Record<string, number>;
  /** By task: why its last attempt failed. */
  failures: Record<string, ApiError>;
  /** Stays `connected` unless Tencent Cloud Chat is in use. */
  delivery: TencentStatus;
}

const initialState: LiveState = {setbacks: {}, typing: {}, failures: {}, delivery: 'connected'};

export const liveSlice = createSlice({
  name: 'chatLive',
  initialState,
  reducers: {
    setbackChanged(state, {payload: {partnerId, error}}: About<{error: ApiError | null}>) {
      if (error) state.setbacks[partnerId] = error;
      else delete state.setbacks[partnerId];
    },
    typingChanged(state, {payload: {partnerId, after}}: About<{after: number | null}>) {
      if (after !== null) state.typing[partnerId] = after;
      else delete state.typing[partnerId];
    },
    taskSettled(state, {payload}: PayloadAction<{name: string; error: ApiError | null}>) {
      if (payload.error) state.failures[payload.name] = payload.error;
      else delete state.failures[payload.name];
    },
    deliveryChanged(state, {payload}: PayloadAction<TencentStatus>) {
      state.delivery = payload;
    },
  },
});
