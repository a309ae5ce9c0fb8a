import {isPlan, type ProductId} from '#contract/billing/products';
import {DAY_MS} from '#contract/common/calendar';
import {serverNow} from '../../../services/clock';
import {getShop} from '../../../services/purchases';
import type {Shop, ShopEvent, StorePurchase} from '../../../services/purchases/types';
import {deliver} from './deliver';
import {debtFor, isSameGoods, noteDebt, owed, type Debt} from './owed';
import {checkout, isWaiting, type Checkout, type Outcome} from './state';

const {actions} = checkout;

export function useCheckout(): Checkout {
  return checkout.useValue(state => state);
}

/** Apple drops an unanswered request to buy after a day, and never says that one was declined. */
const UNREPORTED_PAYMENT_MS = DAY_MS;

/** What the member must wait for is kept as a debt, which outlives the screen and the app. */
function end(outcome: Outcome | null): void {
  const {productId} = checkout.get();
  if (productId && isWaiting(outcome)) noteDebt(productId, outcome.kind);
  actions.ended(isWaiting(outcome) ? null : outcome);
}

/** A purchase that the member was not waiting for, such as a renewal, is delivered silently. */
async function receive(shop: Shop, purchase: StorePurchase): Promise<Outcome> {
  const isChosen = () => isSameGoods(checkout.get().productId, purchase.productId);
  const wasOwed = debtFor(purchase.productId);
  noteDebt(purchase.productId, 'delayed');
  if (isChosen()) actions.paid();
  const outcome = await deliver(shop, purchase);
  if (outcome.kind === 'pending') noteDebt(purchase.productId, 'pending');
  const hasArrived = wasOwed && !isWaiting(outcome) && checkout.get().step === 'idle';
  if (isChosen() || hasArrived) end(outcome);
  return outcome;
}

/** Delivers whatever was paid for and never granted, and brings the debts in line with the store. */
export async function deliverUnfinished(shop: Shop): Promise<void> {
  const {debts} = owed.get();
  const held = await Promise.all([shop.unfinished(), shop.unpaid()]).catch(() => null);
  if (!held) return;
  const [unfinished, unpaid] = held;

  const listed = [...unfinished.map(purchase => purchase.productId), ...(unpaid ?? [])];
  const mayStillBePaid = ({kind, since}: Debt) =>
    kind === 'pending' && !unpaid && serverNow().getTime() - since < UNREPORTED_PAYMENT_MS;
  for (const debt of debts) {
    const isOver = !listed.some(id => isSameGoods(id, debt.productId)) && !mayStillBePaid(debt);
    // One that was noted while the store was answering is newer than its answer.
    if (isOver && debtFor(debt.productId) === debt) owed.actions.settled(debt.productId);
  }
  for (const id of unpaid ?? []) if (!debtFor(id)) noteDebt(id, 'pending');

  const outcomes = await Promise.all(unfinished.map(purchase => receive(shop, purchase)));
  // The grant of one pack must not settle the debt for a second of its kind.
  unfinished.forEach(({productId}, at) => {
    if (outcomes[at]?.kind === 'delayed') noteDebt(productId, 'delayed');
  });
}

async function recover(shop: Shop): Promise<Outcome> {
  const purchases = [...(await shop.subscriptions()), ...(await shop.unfinished())];
  const outcomes = await Promise.all(purchases.map(purchase => deliver(shop, purchase)));
  if (outcomes.some(({kind}) => kind === 'subscribed')) return {kind: 'restored'};
  return outcomes.find(({kind}) => kind !== 'nothingToRestore') ?? {kind: 'nothingToRestore'};
}

const failed = (): Outcome => ({kind: 'failed'});

export async function onShopEvent(shop: Shop, event: ShopEvent): Promise<void> {
  if (event.type === 'purchased') return void (await receive(shop, event.purchase));
  if (checkout.get().step !== 'paying') return;
  if (event.type === 'alreadyOwned') {
    actions.paid();
    end(await recover(shop).catch(failed));
  } else {
    end(event.type === 'cancelled' ? null : {kind: event.type});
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
