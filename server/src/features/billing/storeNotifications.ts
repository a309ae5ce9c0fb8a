import {purchaseErrors} from '#contract/billing/errors';
import {commonErrors} from '#contract/common/errors';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {StoreOutage, StoreRejection} from '../../services/stores/errors.ts';
import type {AppStore, GooglePlay, Store, StoreNotification} from '../../services/stores/types.ts';
import {refreshPurchase} from './refreshPurchase.ts';
import {stores} from './stores.ts';

/** Once this commits the queue answers for the notification, so the store need not send it again. */
export function acceptNotification(
  deps: Deps,
  {id, ref, voided}: StoreNotification,
): Promise<void> {
  return deps.db.transaction().execute(async tx => {
    const fresh = await tx
      .insertInto('storeNotices')
      .values({platform: ref.platform, id, receivedAt: deps.clock.now()})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (fresh) await deps.queue.enqueue(tx, refreshPurchase, {ref, voided});
  });
}

async function receive<Message>(deps: Deps, store: Store<Message> | undefined, message: Message) {
  if (!store) throw notFound();
  const notification = await store
    .readNotification(message, deps.clock.now())
    .catch((error: unknown) => {
      if (error instanceof StoreRejection) throw new Refusal(commonErrors.unauthorized);
      throw error instanceof StoreOutage ? new Refusal(purchaseErrors.store_unavailable) : error;
    });
  if (notification) await acceptNotification(deps, notification);
}

export async function receiveAppStoreNotification(
  deps: Deps,
  message: Parameters<AppStore['readNotification']>[0],
): Promise<void> {
  await receive(deps, (await deps.use(stores)).ios, message);
}

export async function receiveGooglePlayNotification(
  deps: Deps,
  message: Parameters<GooglePlay['readNotification']>[0],
): Promise<void> {
  await receive(deps, (await deps.use(stores)).android, message);
}
