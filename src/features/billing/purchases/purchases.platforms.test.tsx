import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Alert, Platform} from 'react-native';
import {ErrorCode} from 'react-native-iap';
import {getMe, type Me} from '#contract/account/me';
import {getCoins, verifyPurchase} from '#contract/billing/endpoints';
import {purchaseErrors} from '#contract/billing/errors';
import type {StorePlatform} from '#contract/billing/products';
import type {EntitlementView, SubscriptionView} from '#contract/billing/views';
import {DAY_MS} from '#contract/common/calendar';
import {makeDeviceFast, NO_RESPONSE, refuse, serve} from '../../../../test/support/api';
import {meOf, OLA_ID} from '../../../../test/support/fixtures';
import {leaveAndReturn} from '../../../../test/support/phone';
import {renderApp} from '../../../../test/support/render';
import {iap, openStore, purchaseOf} from '../../../../test/support/store';
import {reportServerAnswered} from '../../../services/connectivity';
import {say} from '../../../services/i18n';
import {persistor} from '../../../services/store';

const platform = Platform.OS as StorePlatform;
const {entitlement: trial} = meOf();
const user = userEvent.setup();

function subscribed(facts: Partial<SubscriptionView> = {}): EntitlementView {
  const endsAt = '2099-02-01T12:00:00.000Z';
  const plan = {
    productId: 'premium_1_month',
    renewsAs: 'premium_1_month',
    status: 'active',
  } as const;
  return {
    ...trial,
    tier: 'premium',
    expiresAt: endsAt,
    subscription: {...plan, platform, endsAt, ...facts},
  };
}

async function openPremium(entitlement = trial) {
  serve(getCoins, {coins: 0, shortfall: 0, items: [], nextCursor: null});
  await renderApp({path: 'premium', me: meOf({entitlement})});
  await screen.findByRole('button', {name: /^400 coins €2.99/});
}

const press = (name: string | RegExp) => user.press(screen.getByRole('button', {name}));

function serveGrant(granted: Pick<Me, 'entitlement' | 'coins'>) {
  return serve(verifyPurchase, () => {
    serve(getMe, meOf(granted));
    return granted;
  });
}

test('a pack is bound to the account, waits while pending and is finished only once granted', async () => {
  const store = openStore();
  const claims = serveGrant({entitlement: trial, coins: 50});
  await openPremium();

  await press(/^50 coins/);
  expect(iap.requestPurchase).toHaveBeenLastCalledWith({
    type: 'in-app',
    request: Platform.select<object>({
      ios: {apple: {sku: 'coins_50', appAccountToken: OLA_ID}},
      android: {google: {skus: ['coins_50'], obfuscatedAccountId: OLA_ID}},
    }),
  });
  await store.fail(ErrorCode.UserCancelled);
  expect(screen.queryByText(/could not complete/)).toBeNull();

  await press(/^50 coins/);
  await store.fail(ErrorCode.NetworkError);
  expect(screen.getByText(/could not complete/)).toBeOnTheScreen();

  await press(/^50 coins/);
  if (platform === 'ios') await store.fail(ErrorCode.DeferredPayment);
  else await store.report(purchaseOf('coins_50', {purchaseState: 'pending'}));
  expect(screen.getByText(/waiting for your payment/)).toBeOnTheScreen();
  expect([claims, iap.finishTransaction.mock.calls]).toEqual([[], []]);

  const purchase = purchaseOf('coins_50');
  await store.report(purchase);
  await screen.findByText(/coins have been added/);
  expect(screen.getByTestId('coin-balance')).toHaveTextContent(/50 coins/);
  expect(claims.map(({body}) => body)).toEqual([
    {platform, productId: 'coins_50', token: 'token-coins_50'},
  ]);
  expect(iap.finishTransaction.mock.calls).toEqual([[{purchase, isConsumable: true}]]);
});

test('an unconfirmed purchase is tried again at launch, on foreground and on reconnecting', async () => {
  const store = openStore();
  store.held.unfinished = [purchaseOf('coins_150')];
  const atLaunch = serve(verifyPurchase, refuse(purchaseErrors.store_unavailable));
  await openPremium();
  await waitFor(() => expect(atLaunch).toHaveLength(1));

  const onForeground = serve(verifyPurchase, NO_RESPONSE);
  await leaveAndReturn();
  await screen.findByText(/Offline/);
  await waitFor(() => expect(onForeground).toHaveLength(2));
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  serveGrant({entitlement: trial, coins: 150});
  await act(async () => reportServerAnswered(true));
  await waitFor(() => expect(store.held.unfinished).toEqual([]));
});

test('a change of plan uses the regular price and replaces the running plan', async () => {
  const store = openStore();
  store.held.plans = [purchaseOf('premium_1_month')];
  serveGrant({entitlement: subscribed(), coins: 0});
  await openPremium(subscribed());
  expect(screen.getByText(/renews on 1 February 2099/)).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', {name: /12 months.*€2.00 a month.*€24.00/}));
  await press('Change plan');
  const sku = 'premium_12_months';
  const google = {
    skus: [sku],
    obfuscatedAccountId: OLA_ID,
    subscriptionOffers: [{sku, offerToken: `${sku}:base`}],
    purchaseToken: 'token-premium_1_month',
    subscriptionProductReplacementParams: {
      oldProductId: 'premium_1_month',
      replacementMode: 'with-time-proration',
    },
  };
  const request = platform === 'ios' ? {apple: {sku, appAccountToken: OLA_ID}} : {google};
  await waitFor(() => expect(iap.requestPurchase).toHaveBeenCalledWith({type: 'subs', request}));

  serveGrant({entitlement: subscribed({renewsAs: sku}), coins: 0});
  // The change starts at the next renewal, so the store repeats the running plan's transaction.
  expect(iap.purchaseUpdatedListener.mock.lastCall?.[1]).toEqual({dedupeTransactionIOS: false});
  await store.report(purchaseOf('premium_1_month'));
  await screen.findByText(/changes to 12 months/);
  await screen.findByText(/Your subscription is active/);
  expect(iap.finishTransaction).toHaveBeenLastCalledWith({
    purchase: purchaseOf('premium_1_month'),
    isConsumable: false,
  });

  await press('Manage subscription');
  expect(iap.deepLinkToSubscriptions).toHaveBeenLastCalledWith({
    skuAndroid: 'premium_1_month',
    packageNameAndroid: 'com.datingservice.app',
  });
});

test("another account's plan is neither changed nor restored, and one's own is", async () => {
  const store = openStore();
  await openPremium();
  expect(screen.getByText(/Billing starts now/)).toBeOnTheScreen();
  await press('Restore purchases');
  await screen.findByText(/no active subscription/);
  expect(iap.restorePurchases).toHaveBeenCalledTimes(1);

  store.held.plans = [purchaseOf('premium_3_months')];
  serve(verifyPurchase, refuse(purchaseErrors.wrong_account));
  await press('Subscribe for €24.00');
  await screen.findByText(say(purchaseErrors.wrong_account));
  expect(iap.requestPurchase).not.toHaveBeenCalled();
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  serveGrant({entitlement: subscribed(), coins: 0});
  await press('Restore purchases');
  await screen.findByText('Premium is active');
});

test('no plan is offered beside one that the other store bills', async () => {
  openStore();
  await openPremium(subscribed({platform: platform === 'ios' ? 'android' : 'ios'}));
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('button', {name: 'Manage subscription'})).toBeOnTheScreen();
});

async function reopenPremium() {
  await screen.unmount();
  await openPremium();
}

test('a paid pack is shown as owed, and cannot be bought again, until it arrives', async () => {
  const store = openStore();
  serve(verifyPurchase, refuse(purchaseErrors.store_unavailable));
  await openPremium();
  await press(/^50 coins/);
  await store.report(purchaseOf('coins_50'));
  await screen.findByText(/do not buy it again/);

  await reopenPremium();
  expect(screen.getByText(/do not buy it again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '50 coins Ordered'})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^150 coins/})).toBeEnabled();

  serveGrant({entitlement: trial, coins: 50});
  await leaveAndReturn();
  await screen.findByText(/coins have been added/);
  expect(screen.queryByText(/do not buy it again/)).toBeNull();
  expect(screen.getByRole('button', {name: '50 coins €2.99'})).toBeEnabled();
});

test('an awaited payment is stored, asks before a second one, and goes when it lapses', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const store = openStore();
  await openPremium();
  await press(/^50 coins/);
  if (platform === 'ios') await store.fail(ErrorCode.DeferredPayment);
  else await store.report(purchaseOf('coins_50', {purchaseState: 'pending'}));

  await persistor.flush();
  expect(await createAsyncStorage('state').getItem('persist:account')).toContain('coins_50');
  await reopenPremium();
  expect(screen.getByText(/waiting for your payment/)).toBeOnTheScreen();
  await press('50 coins Ordered');
  expect(alert.mock.lastCall?.[0]).toBe('Buy it a second time?');
  expect(iap.requestPurchase).toHaveBeenCalledTimes(1);

  if (platform === 'ios') {
    makeDeviceFast(-2 * DAY_MS);
    await leaveAndReturn();
  } else store.held.unfinished = [];
  await leaveAndReturn();
  expect(screen.queryByText(/waiting for your payment/)).toBeNull();
});

test('a cancelled plan is not said to renew, though a new one would', async () => {
  openStore();
  await openPremium(subscribed({renewsAs: null}));
  expect(screen.queryByText(/Renews automatically/)).toBeNull();
  await user.press(screen.getByRole('radio', {name: /12 months/}));
  expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
});

test('the end of the trial is told once', async () => {
  const trialEndsAt = new Date(Date.now() - DAY_MS).toISOString();
  const me = meOf({entitlement: {tier: 'free', expiresAt: null, trialEndsAt, subscription: null}});
  await renderApp({me});
  await screen.findByText(/Your free trial has ended/);
  await press('Close');

  await screen.unmount();
  await renderApp({me});
  await screen.findByRole('heading', {name: 'Discover'});
  expect(screen.queryByText(/Your free trial has ended/)).toBeNull();
});
