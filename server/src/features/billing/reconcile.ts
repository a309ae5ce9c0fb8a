import {sql} from 'kysely';
import {UNLINKED_PURCHASE_DAYS} from '#contract/billing/rules';
import {PLATFORMS} from '#contract/billing/products';
import {DAY_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {acceptNotification} from './storeNotifications.ts';
import {refreshPurchase} from './refreshPurchase.ts';
import {stores} from './stores.ts';

const BATCH = 200;
/** Both stores keep thirty days of what we may have missed. */
const LOOK_BACK_MS = 29 * DAY_MS;
const KEEP_NOTIFICATIONS_MS = 45 * DAY_MS;
/** Longer than the longest plan, so that a deleted member's subscription can still be moved. */
const KEEP_UNLINKED_MS = UNLINKED_PURCHASE_DAYS * DAY_MS;

function enqueueDueBatch(deps: Deps, now: Date): Promise<number> {
  return deps.db.transaction().execute(async tx => {
    const due = await tx
      .updateTable('purchases')
      // The refresh sets the real next check; this one only applies if the store never answers.
      .set({nextCheckAt: later(now, DAY_MS)})
      .where(
        sql<boolean>`(platform, store_id) in (select platform, store_id from purchases
          where next_check_at <= ${now} limit ${BATCH} for update skip locked)`,
      )
      .returning(['platform', 'kind', 'storeId'])
      .execute();
    for (const ref of due) await deps.queue.enqueue(tx, refreshPurchase, {ref});
    return due.length;
  });
}

/** Renewals, lapses, pending payments and acknowledgements that no notification told us of. */
export const checkDuePurchases: Job = {
  name: 'billing.check-due-purchases',
  cron: '*/5 * * * *',
  async run(deps) {
    const now = deps.clock.now();
    while ((await enqueueDueBatch(deps, now)) === BATCH);
  },
};

/** One job for each store, so that an outage of one does not hold up the other. */
export const fetchMissedNotifications: Job[] = PLATFORMS.map(platform => ({
  name: `billing.fetch-missed-notices.${platform}`,
  cron: '23 * * * *',
  async run(deps) {
    const store = (await deps.use(stores))[platform];
    if (!store) return;
    const now = deps.clock.now();
    for await (const notification of store.missedNotifications(later(now, -LOOK_BACK_MS), now)) {
      await acceptNotification(deps, notification);
    }
  },
}));

export const forgetOldRecords: Job = {
  name: 'billing.forget-old-records',
  cron: '41 3 * * *',
  async run({db, clock}) {
    const now = clock.now();
    await db
      .deleteFrom('storeNotices')
      .where('receivedAt', '<', later(now, -KEEP_NOTIFICATIONS_MS))
      .execute();
    await db
      .deleteFrom('purchases')
      .where('userId', 'is', null)
      .where('checkedAt', '<', later(now, -KEEP_UNLINKED_MS))
      .execute();
  },
};
