import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isPlan, PRODUCT_IDS, type ProductId} from '#contract/billing/products';
import {serverNow} from '../../../services/clock';
import {addSlice} from '../../../services/store';

export interface Debt {
  productId: ProductId;
  /** The store waits for the payment, or it is paid and the server has yet to grant it. */
  kind: 'pending' | 'delayed';
  since: number;
}

/** A member holds one plan, and a change of it can come back under the old plan's id. */
export function isSameGoods(one: string | null, other: string): boolean {
  return one === other || (isPlan(one) && isPlan(other));
}

const without = (debts: Debt[], productId: string) =>
  debts.filter(debt => !isSameGoods(debt.productId, productId));

/** What was ordered and has not arrived: at most one entry for each pack, and one for a plan. */
export const owed = addSlice(
  createSlice({
    name: 'owedPurchases',
    initialState: {debts: [] as Debt[]},
    reducers: {
      noted: ({debts}, {payload}: PayloadAction<Debt>) => ({
        debts: [...without(debts, payload.productId), payload],
      }),
      settled: ({debts}, {payload}: PayloadAction<string>) => ({debts: without(debts, payload)}),
    },
  }),
  {lifetime: 'account'},
);

export function debtFor(id: string, debts = owed.get().debts): Debt | undefined {
  return debts.find(debt => isSameGoods(debt.productId, id));
}

export function useDebts(): Debt[] {
  return owed.useValue(state => state.debts);
}

export function noteDebt(id: string, kind: Debt['kind']): void {
  const productId = PRODUCT_IDS.find(known => known === id);
  if (productId) owed.actions.noted({productId, kind, since: serverNow().getTime()});
}
