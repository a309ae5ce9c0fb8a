import type {Feature} from '../../services/feature.ts';
import {entitlementOf} from './entitlement.ts';
import {checkDuePurchases, fetchMissedNotifications, forgetOldRecords} from './reconcile.ts';
import {refreshPurchase} from './refreshPurchase.ts';
import {appStoreSettings, googlePlaySettings, testerSettings} from './settings.ts';
import {stores} from './stores.ts';
import {remindOfEndingTrials, startTrial} from './trial.ts';

export const feature: Feature = {
  settings: [appStoreSettings, googlePlaySettings, testerSettings],
  jobs: [
    refreshPurchase,
    checkDuePurchases,
    ...fetchMissedNotifications,
    forgetOldRecords,
    remindOfEndingTrials,
  ],
  reactions: [startTrial],

  async start(deps) {
    await deps.use(stores);
  },

  async exportData({db, clock}, userId) {
    const purchases = await db
      .selectFrom('purchases')
      .select(['platform', 'productId', 'standing', 'coins', 'expiresAt', 'renewsAs'])
      .where('userId', '=', userId)
      .execute();
    const coinLedger = await db
      .selectFrom('coinLedger')
      .select(['delta', 'reason', 'storeTransactionId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute();
    return {entitlement: await entitlementOf(db, userId, clock.now()), purchases, coinLedger};
  },
};
