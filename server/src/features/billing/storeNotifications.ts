import {purchaseErrors} from '#contract/billing/errors';
import {commonErrors} from '#contract/common/errors';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {StoreOutage, StoreRejection} from '../../services/stores/errors.ts';
import type {AppStore, GooglePlay, Store, StoreNotice} from '../../services/stores/types.ts';
import {refreshPurchase} from './refreshPurchase.ts';
import {stores} from './stores.ts';

/** Once this commits the queue answers for the notice, so the store need not send it again. */
export function acceptNotice(deps: Deps, {id, ref, voided}: StoreNotice): Promise<void> {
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
  const notice = await store.readNotice(message, deps.clock.now()).catch((error: unknown) => {
    if (error instanceof StoreRejection) throw new Refusal(commonErrors.unauthorized);
    throw error instanceof StoreOutage ? new Refusal(purchaseErrors.store_unavailable) : error;
  });
  if (notice) await acceptNotice(deps, notice);
}

export async function receiveAppStoreNotice(
  deps: Deps,
  message: Parameters<AppStore['readNotice']>[0],
): Promise<void> {
  await receive(deps, (await deps.use(stores)).ios, message);
}

export async function receiveGooglePlayNotice(
  deps: Deps,
  message: Parameters<GooglePlay['readNotice']>[0],
): Promise<void> {
  await receive(deps, (await deps.use(stores)).android, message);
}
