import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addSlice} from '../../../services/store';
import {EMPTY_DRAFT, type Draft} from '../form/draft';

interface Progress {
  step: number;
  draft: Draft;
  /** The wizard was sent, and may have made a profile that this device has not heard of. */
  sent?: boolean;
}

const initialState: Progress = {step: 0, draft: EMPTY_DRAFT};

/** The unfinished wizard, kept on the device until it is submitted or the member signs out. */
export const progress = addSlice(
  createSlice({
    name: 'setup',
    initialState,
    reducers: {
      saved: (state, {payload}: PayloadAction<Progress>) => ({...state, ...payload}),
      markedSent: (state, {payload: sent}: PayloadAction<boolean>) => ({...state, sent}),
      finished: () => initialState,
    },
  }),
  {lifetime: 'account'},
);
