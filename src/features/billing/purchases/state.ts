import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ProductId} from '#contract/billing/products';
import {addSlice} from '../../../services/store';

export type Outcome =
  | {kind: 'coinsAdded' | 'subscribed' | 'restored' | 'nothingToRestore' | 'failed'}
  | {kind: 'pending' | 'delayed'}
  | {kind: 'refused'; code: string; message: string};

export interface Checkout {
  step: 'idle' | 'paying' | 'confirming' | 'restoring';
  /** What the member is buying now. */
  productId: ProductId | null;
  outcome: Outcome | null;
}

const initialState: Checkout = {step: 'idle', productId: null, outcome: null};

export function isWaiting(outcome: Outcome | null): outcome is {kind: 'pending' | 'delayed'} {
  return outcome?.kind === 'pending' || outcome?.kind === 'delayed';
}

export const checkout = addSlice(
  createSlice({
    name: 'checkout',
    initialState,
    reducers: {
      chose: (_, {payload: productId}: PayloadAction<ProductId>): Checkout => ({
        step: 'paying',
        productId,
        outcome: null,
      }),
      askedToRestore: (): Checkout => ({...initialState, step: 'restoring'}),
      paid(state) {
        state.step = 'confirming';
      },
      ended: (_, {payload: outcome}: PayloadAction<Outcome | null>): Checkout => ({
        ...initialState,
        outcome,
      }),
      dismissed: () => initialState,
    },
  }),
  {lifetime: 'memory'},
);
