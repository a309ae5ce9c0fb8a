import type {Generated} from 'kysely';
import type {PlanId, ProductId, StorePlatform} from '#contract/billing/products';
import type {LedgerEntry} from '#contract/billing/views';
import type {PurchaseRef} from '../../services/stores/types.ts';
import type {PurchaseStanding} from './purchaseRules.ts';

export interface PurchaseRow extends PurchaseRef {
  userId: string | null;
  /** Stays true after its owner is deleted. */
  granted: boolean;
  productId: ProductId;
  standing: PurchaseStanding;
  /** What the ledger holds for it, refunds taken off. */
  coins: number;
  expiresAt: Date | null;
  renewsAs: PlanId | null;
  replaces: string | null;
  voidedOrder: string | null;
  /** When the store was asked for the state in this row. */
  checkedAt: Date;
  nextCheckAt: Date | null;
}

declare module '../../services/database/database.ts' {
  interface Tables {
    purchases: PurchaseRow;

    coinLedger: {
      id: Generated<number>;
      userId: string;
      delta: number;
      reason: LedgerEntry['reason'];
      storeTransactionId: string | null;
      clientId: string | null;
      createdAt: Date;
    };

    storeNotices: {platform: StorePlatform; id: string; receivedAt: Date};

    /** Members who have been told that their trial is ending, or that it has `ended`. */
    trialNotices: {userId: string; ended: boolean};
  }
}
