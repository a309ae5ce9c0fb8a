import {randomUUID} from 'node:crypto';
import {
  appStoreNotification,
  getCoins,
  googlePlayNotification,
  spendOnBoost,
  verifyPurchase,
} from '#contract/billing/endpoints';
import {startStores} from '../stand-ins/stores.ts';
import {giveCoins} from '../support/coins.ts';
import {sample, type Scenario} from '../support/scenario.ts';

let standIns: Awaited<ReturnType<typeof startStores>>;

const boost = () => ({body: {clientId: randomUUID(), reason: 'boost' as const}});

export const scenario: Scenario = {
  async setUp() {
    standIns = await startStores();
    return {extensions: [standIns.extension], close: standIns.google.close};
  },

  samples: [
    sample(getCoins),
    sample(spendOnBoost, async ({world, hero}) => {
      await giveCoins(world, hero, 20);
      await world.db
        .updateTable('profiles')
        .set({boostedUntil: null})
        .where('userId', '=', hero.id)
        .execute();
      return boost();
    }),
    sample(
      verifyPurchase,
      async ({hero}) => ({body: (await standIns.apple.buy('coins_50', hero.id)).claim}),
      {ownIdInBody: true},
    ),
    sample(appStoreNotification, async ({hero}) => {
      const {transaction} = await standIns.apple.buy('coins_50', hero.id);
      return {body: await standIns.apple.notification('ONE_TIME_CHARGE', transaction)};
    }),
    sample(googlePlayNotification, async ({hero}) => {
      const {token} = standIns.google.buyPack('coins_50', hero.id);
      const {body, authorization} = await standIns.google.push({
        oneTimeProductNotification: {notificationType: 1, purchaseToken: token},
      });
      return {body, headers: {authorization}};
    }),
  ],

  async live({hero}) {
    const {apple, google} = standIns;
    await hero.call(verifyPurchase, {body: (await apple.buy('premium_1_month', hero.id)).claim});
    await hero.call(verifyPurchase, {body: google.buyPack('coins_50', hero.id).claim});
    await hero.call(spendOnBoost, boost());
  },
};
