import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CaseKind} from '#contract/moderation/views';
import type {ApiError} from '../../../services/http';
import {addSlice} from '../../../services/store';

const REMEMBERED = 100;

export interface Failure {
  id: string;
  name: string;
  error: ApiError;
}

interface DeskState {
  kind: CaseKind | null;
  /** Hidden from the queue at once, before the server has answered and the list has reloaded. */
  decidedIds: string[];
  failures: Failure[];
}

const initialState: DeskState = {kind: null, decidedIds: [], failures: []};

export const desk = addSlice(
  createSlice({
    name: 'desk',
    initialState,
    reducers: {
      filtered(state, {payload}: PayloadAction<CaseKind | null>) {
        state.kind = payload;
      },
      decided(state, {payload: id}: PayloadAction<string>) {
        state.decidedIds = [...state.decidedIds, id].slice(-REMEMBERED);
        state.failures = state.failures.filter(failure => failure.id !== id);
      },
      failed(state, {payload}: PayloadAction<Failure>) {
        state.decidedIds = state.decidedIds.filter(id => id !== payload.id);
        state.failures.push(payload);
      },
      reopened(state, {payload}: PayloadAction<string>) {
        state.decidedIds = state.decidedIds.filter(id => id !== payload);
      },
      acknowledged(state, {payload: id}: PayloadAction<string>) {
        state.failures = state.failures.filter(failure => failure.id !== id);
      },
    },
  }),
  {lifetime: 'memory'},
);
