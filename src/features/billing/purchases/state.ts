import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ProductId} from '#contract/billing/products';
import {addSlice} from '../../../services/store';

export type Outcome =
  | {
      kind:
        | 'coinsAdded'
        | 'subscribed'
        | 'restored'
        | 'nothingToRestore'
        | 'pending'
        | 'delayed'
        | 'failed';
    }
  | {kind: 'refused'; code: string; message: string};

export interface Checkout {
  step: 'idle' | 'paying' | 'confirming' | 'restoring';
  /** What the member last chose. Purchases that they did not just ask for are delivered silently. */
  productId: ProductId | null;
  outcome: Outcome | null;
  /** A paid purchase is waiting for the server or its store to answer. */
  owed: boolean;
}

const initialState: Checkout = {step: 'idle', productId: null, outcome: null, owed: false};

export const checkout = addSlice(
  createSlice({
    name: 'checkout',
    initialState,
    reducers: {
      chose: ({owed}, {payload: productId}: PayloadAction<ProductId>): Checkout => ({
        step: 'paying',
        productId,
        outcome: null,
        owed,
      }),
      askedToRestore: ({owed}): Checkout => ({...initialState, step: 'restoring', owed}),
      paid(state) {
        state.step = 'confirming';
        state.outcome = null;
      },
      ended(state, {payload: outcome}: PayloadAction<Outcome | null>) {
        state.step = 'idle';
        state.outcome = outcome;
        if (outcome?.kind !== 'pending' && outcome?.kind !== 'delayed') state.productId = null;
      },
      dismissed: ({owed}): Checkout => ({...initialState, owed}),
      owes(state, {payload: owed}: PayloadAction<boolean>) {
        state.owed = owed;
      },
    },
  }),
  {lifetime: 'memory'},
);
