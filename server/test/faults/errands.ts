import {
  appStoreNotification,
  googlePlayNotification,
  spendOnBoost,
  verifyPurchase,
} from '#contract/billing/endpoints';
import {PACK_COINS, PACK_IDS} from '#contract/billing/products';
import {COIN_COSTS} from '#contract/billing/rules';
import {DAY_MS} from '#contract/common/calendar';
import {acceptDate, declineDate, proposeDate} from '#contract/dates/endpoints';
import {discover} from '#contract/discovery/endpoints';
import {blockMember, unblockMember} from '#contract/blocks/endpoints';
import {weighted} from '../../../bench/support/random.ts';
import {expecting, insist} from './device.ts';
import {editProfile, type Member} from './member.ts';
import {count, type Run} from './run.ts';

type Errand = (run: Run, member: Member, partner: Member) => Promise<unknown>;

const ANY_PACK = weighted(PACK_IDS, () => 1);
const BLOCKABLE = 8;

async function googleSays(run: Run, notification: object) {
  const {body, authorization} = await run.site.google.push(notification);
  await insist(run, googlePlayNotification, {body, headers: {authorization}});
}

/** News of a purchase comes from the app, from the store, or from both at once. */
async function report(run: Run, {call, random}: Member, claim, notify: () => Promise<unknown>) {
  const dice = random.fraction();
  await Promise.all([dice < 0.8 && call(verifyPurchase, {body: claim}), dice > 0.4 && notify()]);
  count(run.figures.acknowledged, 'purchases');
}

const buyFromApple: Errand = async (run, member) => {
  const {apple} = run.site;
  const pack = member.random.pick(ANY_PACK);
  const {claim, transaction} = await apple.buy(pack, member.id);
  const body = await apple.notification('ONE_TIME_CHARGE', transaction);
  await report(run, member, claim, () => insist(run, appStoreNotification, {body}));
  member.ledger.push({reason: 'purchase', delta: PACK_COINS[pack]});
};

const buyFromGoogle: Errand = async (run, member) => {
  const pack = member.random.pick(ANY_PACK);
  const {claim, offer, token: purchaseToken} = run.site.google.buyPack(pack, member.id);
  await report(run, member, claim, () =>
    googleSays(run, {oneTimeProductNotification: {notificationType: 1, purchaseToken}}),
  );
  member.ledger.push({reason: 'purchase', delta: PACK_COINS[pack]});
  member.settledWithGoogle.push(() => offer.consumptionState === 'CONSUMPTION_STATE_CONSUMED');
};

const buyAndGetRefunded: Errand = async (run, member) => {
  const {claim, token: purchaseToken, purchase} = run.site.google.buyPack('coins_50', member.id);
  await member.call(verifyPurchase, {body: claim});
  const voided = {purchaseToken, orderId: purchase.orderId, productType: 2, refundType: 1};
  await googleSays(run, {voidedPurchaseNotification: voided});
  const delta = PACK_COINS.coins_50;
  member.ledger.push({reason: 'purchase', delta}, {reason: 'refund', delta: -delta});
  count(run.figures.acknowledged, 'purchases');
  count(run.figures.acknowledged, 'refunds');
};

const subscribe: Errand = async (run, member) => {
  if (member.isSubscribed) return;
  const {claim, purchase} = run.site.google.subscribe('premium_3_months', member.id, 90);
  await report(run, member, claim, () =>
    googleSays(run, {subscriptionNotification: {notificationType: 4, purchaseToken: claim.token}}),
  );
  member.isSubscribed = true;
  member.settledWithGoogle.push(
    () => purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
};

function noteSpend(run: Run, {ledger}: Member, reason: keyof typeof COIN_COSTS) {
  ledger.push({reason, delta: -COIN_COSTS[reason]});
  count(run.figures.acknowledged, 'spends');
}

const boost: Errand = async (run, member) => {
  const paid = await member
    .call(spendOnBoost, {body: {clientId: member.random.uuid(), reason: 'boost'}})
    .catch(expecting('insufficient_coins', 'boost_active'));
  if (paid) noteSpend(run, member, 'boost');
};

const arrangeDate: Errand = async (run, member, partner) => {
  const {call, random, dates} = member;
  const highlighted = random.chance(0.7);
  const answer = random.chance(0.5) ? 'accepted' : 'declined';
  const startsAt = new Date(Date.now() + random.between(1, 300) * DAY_MS).toISOString();
  const body = {recipientId: partner.id, clientId: random.uuid(), startsAt, place: 'The tea room'};
  const date = await call(proposeDate, {body: {...body, highlighted}}).catch(
    expecting('insufficient_coins'),
  );
  if (!date) return;
  if (highlighted) noteSpend(run, member, 'highlight_date');
  await partner.call(answer === 'accepted' ? acceptDate : declineDate, {params: {id: date.id}});
  dates.set(date.id, answer);
  count(run.figures.acknowledged, 'dates');
};

const blockOrUnblock: Errand = async (run, {call, random, blocked}) => {
  const userId = run.site.bystanders[random.between(1, BLOCKABLE)];
  await call(blocked.has(userId) ? unblockMember : blockMember, {params: {userId}});
  if (!blocked.delete(userId)) blocked.add(userId);
  count(run.figures.acknowledged, 'blocks and unblocks');
};

/** Makes each server's index follow the changes in many small steps. */
const browse: Errand = (_run, {call}) => call(discover);

const WEIGHTS = new Map<Errand, number>([
  [editProfile, 3],
  [buyFromApple, 2],
  [buyFromGoogle, 2],
  [buyAndGetRefunded, 0.5],
  [subscribe, 0.5],
  [boost, 1],
  [arrangeDate, 3],
  [blockOrUnblock, 2],
  [browse, 2],
]);

export const ERRANDS = weighted([...WEIGHTS.keys()], errand => WEIGHTS.get(errand));
