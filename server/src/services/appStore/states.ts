import {
  AutoRenewStatus,
  Environment,
  Status,
  TransactionReason,
  type JWSRenewalInfoDecodedPayload as Renewal,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import {isPack, isPlan} from '#contract/billing/products';
import {StoreRejection} from '../stores/errors.ts';
import type {CoinsState, PurchaseStatus, SubscriptionState} from '../stores/types.ts';

/** `revocationPercentage` counts thousandths of a percent. */
const WHOLE_REFUND = 100_000;

const STATUSES: Record<number, PurchaseStatus> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'on_hold',
  [Status.REVOKED]: 'refunded',
};

function common(transaction: Transaction) {
  return {
    accountId: transaction.appAccountToken?.toLowerCase() || null,
    orderId: transaction.transactionId ?? null,
    test: transaction.environment !== Environment.PRODUCTION,
    acknowledged: true,
  };
}

export function coinsState(transaction: Transaction): CoinsState {
  const {productId, quantity = 1, revocationDate, revocationPercentage} = transaction;
  if (!isPack(productId)) throw new StoreRejection('unknown_product');
  const refunded = revocationDate ? (revocationPercentage ?? WHOLE_REFUND) : 0;
  const packs = (quantity * (WHOLE_REFUND - refunded)) / WHOLE_REFUND;
  const status = packs > 0 ? 'active' : 'refunded';
  return {...common(transaction), kind: 'coins', productId, packs, status};
}

export function subscriptionState(
  appleStatus: number,
  transaction: Transaction,
  renewal: Renewal,
): SubscriptionState {
  const {productId, revocationDate, purchaseDate, transactionReason} = transaction;
  if (!isPlan(productId)) throw new StoreRejection('unknown_product');
  const status = revocationDate ? 'refunded' : (STATUSES[appleStatus] ?? 'expired');
  const end = status === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  const next = isPlan(renewal.autoRenewProductId) ? renewal.autoRenewProductId : productId;
  const bought = transactionReason === TransactionReason.PURCHASE ? purchaseDate : undefined;
  return {
    ...common(transaction),
    kind: 'subscription',
    productId,
    status,
    expiresAt: end ? new Date(end) : null,
    renewsAs: renewal.autoRenewStatus === AutoRenewStatus.ON ? next : null,
    boughtAt: bought ? new Date(bought) : null,
    replaces: null,
  };
}
