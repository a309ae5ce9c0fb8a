import type {PackId, PlanId, StorePlatform} from '#contract/billing/products';

/** Names a coin pack, or a subscription through all of its renewals. */
export interface PurchaseRef {
  platform: StorePlatform;
  kind: 'coins' | 'subscription';
  storeId: string;
}

export type PurchaseStatus =
  'pending' | 'active' | 'grace' | 'on_hold' | 'paused' | 'expired' | 'refunded';

interface CommonState {
  status: PurchaseStatus;
  /** The account that the app bound to the purchase. One redeemed in the store has none. */
  accountId: string | null;
  /** The latest payment. */
  orderId: string | null;
  test: boolean;
  /** Google Play refunds a purchase that stays unacknowledged for three days. */
  acknowledged: boolean;
}

export interface CoinsState extends CommonState {
  kind: 'coins';
  productId: PackId;
  /** Packs paid for and not refunded; a fraction after a prorated refund. */
  packs: number;
}

export interface SubscriptionState extends CommonState {
  kind: 'subscription';
  productId: PlanId;
  /** The end of the paid period, or of the grace period. Null before the first payment. */
  expiresAt: Date | null;
  renewsAs: PlanId | null;
  /** When the customer bought the current period; null when it renewed by itself. */
  boughtAt: Date | null;
  /** The store id of the subscription that this one follows, after a change of plan. */
  replaces: string | null;
}

/** What the store says about a purchase now. */
export type PurchaseState = CoinsState | SubscriptionState;

/** Word from a store that a purchase changed. What changed is then asked of the store. */
export interface StoreNotification {
  id: string;
  ref: PurchaseRef;
  /** Set when Google Play refunded an order in full, which the purchase itself may not show. */
  voided?: {orderId: string | null};
}

/** Every method throws `StoreRejection` for a definite no and `StoreOutage` for no answer. */
export interface Store<Message> {
  /** Which purchase a token from the app stands for. `productId` is a hint, never trusted. */
  identify(claim: {productId: string; token: string}): Promise<PurchaseRef>;
  lookUp(ref: PurchaseRef): Promise<PurchaseState>;
  /** Authenticates a notification. Null when it is genuine but concerns no purchase. */
  readNotification(message: Message, now: Date): Promise<StoreNotification | null>;
  /** Notifications since then that may never have reached us. */
  missedNotifications(since: Date, now: Date): AsyncIterable<StoreNotification>;
  acknowledge?(ref: PurchaseRef, state: PurchaseState): Promise<void>;
}

export type AppStore = Store<{signedPayload: string}>;

export type GooglePlay = Store<{authorization?: string; data: string; messageId: string}>;

export interface Stores {
  ios?: AppStore;
  android?: GooglePlay;
  /** Whether Sandbox and licence-test purchases count for this account. */
  isTester(email: string): boolean;
}
