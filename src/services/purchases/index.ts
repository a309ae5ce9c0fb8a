import {Platform} from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestSubscriptionAndroidProps,
} from 'react-native-iap';
import {isPlan, PACK_IDS, PLAN_IDS, type PlanId} from '#contract/billing/products';
import {appId} from '../device';
import {basePlanOffer, priceOf} from './offers';
import type {GetShop, Shop, ShopEvent, StorePurchase} from './types';

const ios = Platform.OS === 'ios';
const listeners = new Set<(event: ShopEvent) => void>();
const emit = (event: ShopEvent) => listeners.forEach(listener => listener(event));

function paid(purchase: Purchase): StorePurchase[] {
  const {productId, purchaseToken: token, purchaseState} = purchase;
  if (purchaseState !== 'purchased' || !token) return [];
  const isConsumable = !isPlan(productId);
  return [{productId, token, finish: () => finishTransaction({purchase, isConsumable})}];
}

function onPurchase(update: Purchase): void {
  const [purchase] = paid(update);
  emit(purchase ? {type: 'purchased', purchase} : {type: 'pending'});
}

function onError(error: unknown): void {
  switch ((error as {code?: ErrorCode}).code) {
    case ErrorCode.UserCancelled:
      return emit({type: 'cancelled'});
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return emit({type: 'pending'});
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return emit({type: 'alreadyOwned'});
    default:
      return emit({type: 'failed'});
  }
}

let connection: Promise<void> | undefined;

/** One connection for the life of the app. A failed attempt is made again by the next call. */
function connect(): Promise<void> {
  connection ??= initConnection()
    .then(connected => {
      if (!connected) throw new Error('The store is not available on this device.');
      // A change of plan can come back as a transaction that iOS has already reported.
      purchaseUpdatedListener(onPurchase, {dedupeTransactionIOS: false});
      purchaseErrorListener(onError);
    })
    .catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
  return connection;
}

async function subscriptions(): Promise<StorePurchase[]> {
  await connect();
  return (await getAvailablePurchases()).flatMap(paid).filter(one => isPlan(one.productId));
}

async function playPlanRequest(sku: PlanId): Promise<RequestSubscriptionAndroidProps> {
  const [product] = (await fetchProducts({skus: [sku], type: 'subs'})) ?? [];
  const offerToken = product && basePlanOffer(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no base plan for ${sku}.`);
  const request = {skus: [sku], subscriptionOffers: [{sku, offerToken}]};

  // Unless it is told which plan this one replaces, Google Play bills for both.
  const current = (await subscriptions()).find(one => one.productId !== sku);
  if (!current) return request;
  return {
    ...request,
    purchaseToken: current.token,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

const shop: Shop = {
  platform: ios ? 'ios' : 'android',
  subscriptions,

  listen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async prices() {
    await connect();
    const plans = (await fetchProducts({skus: [...PLAN_IDS], type: 'subs'})) ?? [];
    const packs = (await fetchProducts({skus: [...PACK_IDS], type: 'in-app'})) ?? [];
    return Object.fromEntries([...plans, ...packs].map(product => [product.id, priceOf(product)]));
  },

  async buy(sku, accountId) {
    try {
      await connect();
      const apple = {sku, appAccountToken: accountId};
      const order = isPlan(sku) && !ios ? await playPlanRequest(sku) : {skus: [sku]};
      const request = ios ? {apple} : {google: {...order, obfuscatedAccountId: accountId}};
      await requestPurchase({type: isPlan(sku) ? 'subs' : 'in-app', request});
    } catch (error) {
      onError(error);
    }
  },

  async unfinished() {
    await connect();
    if (ios) return (await getPendingTransactionsIOS()).flatMap(paid);
    // Google Play lists a pack until it is consumed, and a plan for as long as it runs.
    const isDone = (one: Purchase) =>
      isPlan(one.productId) && 'isAcknowledgedAndroid' in one && one.isAcknowledgedAndroid;
    return (await getAvailablePurchases()).filter(one => !isDone(one)).flatMap(paid);
  },

  async unpaid() {
    if (ios) return null;
    await connect();
    const purchases = await getAvailablePurchases();
    return purchases.filter(one => one.purchaseState === 'pending').map(one => one.productId);
  },

  async restore() {
    await connect();
    await restorePurchases();
  },

  async manageSubscription(skuAndroid) {
    await connect();
    await deepLinkToSubscriptions({skuAndroid, packageNameAndroid: appId()});
  },
};

export const getShop: GetShop = () => shop;
