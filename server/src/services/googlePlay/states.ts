import type {androidpublisher_v3 as Play} from '@googleapis/androidpublisher';
import {isPack, isPlan} from '#contract/billing/products';
import {StoreRejection} from '../stores/errors.ts';
import type {CoinsState, PurchaseStatus, SubscriptionState} from '../stores/types.ts';

const PACK_STATUSES: Record<string, PurchaseStatus> = {PURCHASED: 'active', CANCELLED: 'refunded'};

const SUBSCRIPTION_STATUSES: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Cancelling only stops the renewal; the period that was paid for goes on.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'refunded',
};

export function coinsState(purchase: Play.Schema$ProductPurchaseV2): CoinsState {
  const {productId, productOfferDetails: offer} = purchase.productLineItem?.[0] ?? {};
  if (!isPack(productId)) throw new StoreRejection('unknown_product');
  const packs = offer?.refundableQuantity ?? offer?.quantity ?? 1;
  const status = PACK_STATUSES[purchase.purchaseStateContext?.purchaseState ?? ''] ?? 'pending';
  return {
    kind: 'coins',
    productId,
    packs,
    status: status === 'active' && packs === 0 ? 'refunded' : status,
    accountId: purchase.obfuscatedExternalAccountId?.toLowerCase() ?? null,
    orderId: purchase.orderId ?? null,
    test: Boolean(purchase.testPurchaseContext),
    acknowledged: offer?.consumptionState === 'CONSUMPTION_STATE_CONSUMED',
  };
}

export function subscriptionState(purchase: Play.Schema$SubscriptionPurchaseV2): SubscriptionState {
  // A deferred change of plan lists two items. The one that ends last is the one in force.
  const endOf = ({expiryTime}: Play.Schema$SubscriptionPurchaseLineItem) =>
    expiryTime ? Date.parse(expiryTime) : 0;
  const [item] = (purchase.lineItems ?? []).toSorted((a, b) => endOf(b) - endOf(a));
  if (!item || !isPlan(item.productId)) throw new StoreRejection('unknown_product');

  const deferred = item.deferredItemReplacement?.productId;
  const renewed = item.autoRenewingPlan?.autoRenewEnabled ? item.productId : null;
  // Subscribing again from the Play Store app carries the account over from the lapsed one.
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    kind: 'subscription',
    productId: item.productId,
    status: SUBSCRIPTION_STATUSES[purchase.subscriptionState ?? ''] ?? 'pending',
    expiresAt: item.expiryTime ? new Date(item.expiryTime) : null,
    renewsAs: isPlan(deferred) ? deferred : renewed,
    boughtAt: null,
    replaces: purchase.linkedPurchaseToken ?? null,
    accountId: account?.obfuscatedExternalAccountId?.toLowerCase() ?? null,
    orderId: item.latestSuccessfulOrderId ?? null,
    test: Boolean(purchase.testPurchase),
    acknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  };
}
