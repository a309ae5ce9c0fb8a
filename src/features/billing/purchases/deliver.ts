import {getMe} from '#contract/account/me';
import {verifyPurchase} from '#contract/billing/endpoints';
import {purchaseErrors} from '#contract/billing/errors';
import {isPlan} from '#contract/billing/products';
import {call, updateQueries, type ApiError} from '../../../services/http';
import type {Shop, StorePurchase} from '../../../services/purchases/types';
import {owed} from './owed';
import {isWaiting, type Outcome} from './state';

function outcomeOf({code, status, message}: ApiError): Outcome {
  if (code === purchaseErrors.purchase_pending.code) return {kind: 'pending'};
  const isVerdict = code in purchaseErrors && status < 500;
  return isVerdict ? {kind: 'refused', code, message} : {kind: 'delayed'};
}

async function verify({platform}: Shop, purchase: StorePurchase): Promise<Outcome> {
  const {productId, token} = purchase;
  const {data, error} = await call(verifyPurchase, {body: {platform, productId, token}});
  if (error) {
    const outcome = outcomeOf(error);
    if (!isWaiting(outcome)) owed.actions.settled(productId);
    return outcome;
  }

  updateQueries(getMe, me => ({...me, ...data}));
  owed.actions.settled(productId);
  // If this fails, the store offers the purchase again, and the server counts it only once.
  await purchase.finish().catch(() => undefined);
  if (!isPlan(productId)) return {kind: 'coinsAdded'};
  return {kind: data.entitlement.tier === 'premium' ? 'subscribed' : 'nothingToRestore'};
}

const underWay = new Map<string, Promise<Outcome>>();

/** Takes a purchase to the server, and finishes it in the store only if the server grants it. */
export function deliver(shop: Shop, purchase: StorePurchase): Promise<Outcome> {
  // Closing the store's sheet reports a purchase and also brings the app to the foreground.
  const delivery =
    underWay.get(purchase.token) ??
    verify(shop, purchase).finally(() => underWay.delete(purchase.token));
  underWay.set(purchase.token, delivery);
  return delivery;
}
