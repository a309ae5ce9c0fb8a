import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';
import * as library from 'react-native-iap';

export const iap = jest.mocked(library);

const phase = {billingPeriod: 'P1M'};

/** On Google Play a plan is priced by its offers, and a promotion may be listed first. */
function productOf(id: string, type: string) {
  const product = {id, type, platform: Platform.OS, currency: 'EUR'};
  if (type !== 'subs') return {...product, displayPrice: '€2.99', price: 2.99};
  if (Platform.OS === 'ios') return {...product, displayPrice: '€24.00', price: 24};
  const offer = (token: string, price: number, phases: object[]) => ({
    basePlanIdAndroid: 'standard',
    offerTokenAndroid: `${id}:${token}`,
    displayPrice: `€${price}.00`,
    price,
    pricingPhasesAndroid: {pricingPhaseList: phases},
  });
  const subscriptionOffers = [offer('promotion', 1, [phase, phase]), offer('base', 24, [phase])];
  return {...product, displayPrice: '€1.00', price: 1, subscriptionOffers};
}

export function purchaseOf(productId: string, facts: object = {}): library.Purchase {
  const purchase = {
    id: '1',
    productId,
    purchaseToken: `token-${productId}`,
    purchaseState: 'purchased',
  };
  return {...purchase, ...facts} as library.Purchase;
}

/** Gives react-native-iap's mock a store's behaviour: it keeps a purchase until it is finished. */
export function openStore() {
  const held = {unfinished: [] as library.Purchase[], plans: [] as library.Purchase[]};
  for (const call of [iap.requestPurchase, iap.finishTransaction, iap.restorePurchases])
    call.mockClear();

  iap.fetchProducts.mockImplementation(
    async ({skus, type}) => skus.map(id => productOf(id, type!)) as never,
  );
  iap.getPendingTransactionsIOS.mockImplementation(async () => held.unfinished as never);
  iap.getAvailablePurchases.mockImplementation(async () => [
    ...held.plans.map(plan => ({...plan, isAcknowledgedAndroid: true})),
    ...(Platform.OS === 'android' ? held.unfinished : []),
  ]);
  iap.finishTransaction.mockImplementation(async ({purchase}) => {
    held.unfinished = held.unfinished.filter(one => one.purchaseToken !== purchase.purchaseToken);
  });

  return {
    held,
    report: (purchase: library.Purchase) =>
      act(async () => {
        held.unfinished = [purchase];
        iap.purchaseUpdatedListener.mock.lastCall![0](purchase);
      }),
    fail: (code: library.ErrorCode) =>
      act(async () => iap.purchaseErrorListener.mock.lastCall![0]({code, message: ''} as never)),
  };
}
