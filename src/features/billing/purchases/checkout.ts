import {isPlan, type ProductId} from '#contract/billing/products';
import {getShop} from '../../../services/purchases';
import type {Shop, ShopEvent, StorePurchase} from '../../../services/purchases/types';
import {deliver} from './deliver';
import {checkout, type Checkout, type Outcome} from './state';

const {actions} = checkout;

export function useCheckout(): Checkout {
  return checkout.useValue(state => state);
}

/** A change of plan that starts at the next renewal comes back under the old plan's id. */
function isAwaited({productId}: StorePurchase): boolean {
  const chosen = checkout.get().productId;
  return chosen === productId || (isPlan(chosen) && isPlan(productId));
}

async function receive(shop: Shop, purchase: StorePurchase): Promise<void> {
  if (isAwaited(purchase)) actions.paid();
  const outcome = await deliver(shop, purchase);
  if (isAwaited(purchase)) actions.ended(outcome);
}

/** Delivers whatever was paid for and never granted: the store is the only record that it needs. */
export async function deliverUnfinished(shop: Shop): Promise<void> {
  const unfinished = await shop.unfinished().catch(() => null);
  if (!unfinished) return;
  actions.owes(false);
  await Promise.all(unfinished.map(purchase => receive(shop, purchase)));
}

async function recover(shop: Shop): Promise<Outcome> {
  const purchases = [...(await shop.subscriptions()), ...(await shop.unfinished())];
  const outcomes = await Promise.all(purchases.map(purchase => deliver(shop, purchase)));
  if (outcomes.some(({kind}) => kind === 'subscribed')) return {kind: 'restored'};
  return outcomes.find(({kind}) => kind !== 'nothingToRestore') ?? {kind: 'nothingToRestore'};
}

const failed = (): Outcome => ({kind: 'failed'});

export async function onShopEvent(shop: Shop, event: ShopEvent): Promise<void> {
  if (event.type === 'purchased') return receive(shop, event.purchase);
  if (checkout.get().step !== 'paying') return;
  if (event.type === 'alreadyOwned') {
    actions.paid();
    actions.ended(await recover(shop).catch(failed));
  } else {
    actions.ended(event.type === 'cancelled' ? null : {kind: event.type});
  }
}

/** Paying would change a plan that the store account already has, so it must be this member's. */
async function obstacleToPlan(shop: Shop): Promise<Outcome | undefined> {
  const held = await shop.subscriptions();
  const outcomes = await Promise.all(held.map(purchase => deliver(shop, purchase)));
  if (outcomes.some(({kind}) => kind === 'delayed')) return failed();
  return outcomes.find(outcome => outcome.kind === 'refused' && outcome.code === 'wrong_account');
}

export async function buy(productId: ProductId, accountId: string): Promise<void> {
  const shop = getShop();
  if (!shop || checkout.get().step !== 'idle') return;
  actions.chose(productId);
  const obstacle = isPlan(productId) ? await obstacleToPlan(shop).catch(failed) : undefined;
  if (obstacle) actions.ended(obstacle);
  else await shop.buy(productId, accountId);
}

export async function restore(shop: Shop): Promise<void> {
  if (checkout.get().step !== 'idle') return;
  actions.askedToRestore();
  actions.ended(
    await shop
      .restore()
      .then(() => recover(shop))
      .catch(failed),
  );
}
