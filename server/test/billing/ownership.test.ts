import {expect, test} from 'vitest';
import {deleteMe} from '#contract/account/endpoints';
import {forgetOldRecords} from '../../src/features/billing/reconcile.ts';
import {coinsOf, entitlementOf, startMarket, verify} from './market.ts';

test('a subscription moves only after its owner is deleted; coins never do', async () => {
  const {world, apple, appleSays} = await startMarket();
  const [first, second, third] = [
    await world.account(),
    await world.account(),
    await world.account(),
  ];
  const plan = await apple.buy('premium_1_month', first.id);
  const packs = [await apple.buy('coins_50', first.id), await apple.buy('coins_50', undefined)];
  for (const purchase of [plan, ...packs]) await verify(first, purchase);
  await expect(verify(second, plan)).rejects.toMatchObject({code: 'wrong_account'});

  await first.call(deleteMe);
  await appleSays('DID_CHANGE_RENEWAL_STATUS', plan.transaction);
  expect(
    JSON.stringify(await world.db.selectFrom('purchases').selectAll().execute()),
  ).not.toContain(first.id);

  expect((await verify(second, plan)).entitlement.tier).toBe('premium');
  await expect(verify(third, plan)).rejects.toMatchObject({code: 'wrong_account'});
  for (const pack of packs) {
    await expect(verify(second, pack)).rejects.toMatchObject({code: 'wrong_account'});
  }
  expect(await coinsOf(second)).toBe(0);

  world.clock.advance({days: 401});
  await appleSays('DID_RENEW', plan.transaction);
  expect((await entitlementOf(second)).tier).toBe('premium');
  await world.run(forgetOldRecords);
  expect(await world.db.selectFrom('purchases').select('userId').execute()).toEqual([
    {userId: second.id},
  ]);
});

test('buying afresh on the same Apple account after a lapse reaches the member who paid', async () => {
  const {world, apple} = await startMarket();
  const [ola, jan] = [await world.account(), await world.account()];
  const hers = await apple.buy('premium_1_month', ola.id, {appleId: 'shared'});
  hers.buyer.subscription!.renewsAs = null;
  await verify(ola, hers);

  world.clock.advance({days: 40});
  const his = await apple.buy('premium_1_month', jan.id, {appleId: 'shared'});
  expect((await verify(jan, his)).entitlement.tier).toBe('premium');
  await expect(verify(ola, hers)).rejects.toMatchObject({code: 'wrong_account'});
  expect((await entitlementOf(ola)).tier).toBe('free');
});

test('a change of plan from another account does not take a running subscription away', async () => {
  const {world, apple, google} = await startMarket();
  const changesOfPlan = {
    async apple(ownerId: string, otherId: string) {
      const month = await apple.buy('premium_1_month', ownerId, {appleId: 'shared'});
      return [month, () => apple.buy('premium_12_months', otherId, {appleId: 'shared'})] as const;
    },
    async google(ownerId: string, otherId: string) {
      const month = google.subscribe('premium_1_month', ownerId, 30);
      const year = google.subscribe('premium_12_months', otherId, 365);
      year.purchase.linkedPurchaseToken = month.token;
      return [month, async () => year] as const;
    },
  };

  for (const [store, prepare] of Object.entries(changesOfPlan)) {
    const [ola, jan] = [await world.account(), await world.account()];
    const [month, changePlan] = await prepare(ola.id, jan.id);
    await verify(ola, month);
    world.clock.advance({days: 1});

    await expect(verify(jan, await changePlan()), store).rejects.toMatchObject({
      code: 'wrong_account',
    });
    expect((await entitlementOf(ola)).subscription?.productId, store).toBe('premium_12_months');
    expect((await entitlementOf(jan)).tier, store).toBe('free');
  }
});

test('a slow answer from the store cannot undo a newer one', async () => {
  const {world, apple, appleSays} = await startMarket();
  const ola = await world.account();
  const pack = await apple.buy('coins_50', ola.id);
  await verify(ola, pack);

  const {store} = apple;
  const lookUp = store.lookUp.bind(store);
  store.lookUp = async ref => {
    store.lookUp = lookUp;
    const beforeRefund = await lookUp(ref);
    world.clock.advance({seconds: 1});
    pack.transaction.revocationDate = world.clock.now().getTime();
    await appleSays('REFUND', pack.transaction);
    return beforeRefund;
  };
  await expect(verify(ola, pack)).rejects.toMatchObject({code: 'purchase_refunded'});
  expect(await coinsOf(ola)).toBe(0);
});
