import type {ProductId, StorePlatform} from '#contract/billing/products';
import type {Wording} from '#contract/common/wording';

export interface Price {
  /** As the store words it for this customer. */
  display: string;
  amount: number | null;
  currency: string;
}

export type Prices = Partial<Record<ProductId, Price>>;

/** Paid for, as far as the device knows. Only the server can say whether it counts. */
export interface StorePurchase {
  productId: string;
  token: string;
  /** Until this is called, the store keeps the purchase for another try. */
  finish(): Promise<void>;
}

export type ShopEvent =
  | {type: 'purchased'; purchase: StorePurchase}
  | {type: 'pending' | 'cancelled' | 'alreadyOwned' | 'failed'};

export interface Shop {
  platform: StorePlatform;
  /** A shop that is not the platform's own store says so on the screen. */
  standIn?: Record<'name' | 'title' | 'explanation', Wording>;
  /** Every outcome comes here, including that of a purchase approved days later. */
  listen(listener: (event: ShopEvent) => void): () => void;
  /** Leaves out what the store does not sell to this customer. */
  prices(): Promise<Prices>;
  /** Opens the store's payment sheet, binding the purchase to the account. */
  buy(productId: ProductId, accountId: string): Promise<void>;
  unfinished(): Promise<StorePurchase[]>;
  /** Products whose payment is still awaited. Null where the store does not tell. */
  unpaid(): Promise<string[] | null>;
  subscriptions(): Promise<StorePurchase[]>;
  /** Brings this device up to date with the store account. It may ask for a password. */
  restore(): Promise<void>;
  manageSubscription(productId: ProductId): Promise<void>;
}

/** Null where nothing can be bought. */
export type GetShop = () => Shop | null;
