import type {Product, ProductSubscription, SubscriptionOffer} from 'react-native-iap';
import type {Price} from './types';

/** Every plan has one base plan of this id in the Play Console. */
const BASE_PLAN = 'standard';

/** The base plan itself, not a promotion on it, so that the price shown is the price charged. */
export function basePlanOffer(
  product: Product | ProductSubscription,
): SubscriptionOffer | undefined {
  if (product.platform !== 'android' || product.type !== 'subs') return undefined;
  return product.subscriptionOffers.find(
    offer =>
      offer.basePlanIdAndroid === BASE_PLAN &&
      offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export function priceOf(product: Product | ProductSubscription): Price | undefined {
  const soldByOffer = product.platform === 'android' && product.type === 'subs';
  const priced = soldByOffer ? basePlanOffer(product) : product;
  if (!priced?.displayPrice) return undefined;
  return {display: priced.displayPrice, amount: priced.price ?? null, currency: product.currency};
}
