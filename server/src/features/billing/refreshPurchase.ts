import type {Deps, Job} from '../../services/deps.ts';
import {StoreRejection} from '../../services/stores/errors.ts';
import type {PurchaseRef, PurchaseState} from '../../services/stores/types.ts';
import {owesAcknowledgement} from './purchaseRules.ts';
import {recordPurchase, type Sighting, type Verdict} from './recordPurchase.ts';
import {storeFor, stores} from './stores.ts';

/** Asks the store, outside any transaction. */
export async function sight(deps: Deps, ref: PurchaseRef): Promise<Sighting> {
  const {isTester} = await deps.use(stores);
  const store = await storeFor(deps, ref.platform);
  const askedAt = deps.clock.now();
  return {ref, askedAt, isTester, state: await store.lookUp(ref)};
}

/** Only a granted purchase is acknowledged, so Google Play refunds whatever we did not deliver. */
export function mustAcknowledge(state: PurchaseState, {granted, standing}: Verdict): boolean {
  return granted && owesAcknowledgement(state, standing);
}

export const refreshPurchase: Job<Pick<Sighting, 'ref' | 'voided'>> = {
  name: 'billing.refresh-purchase',
  async run(deps, {ref, voided}) {
    const sighting = await sight(deps, ref).catch((error: unknown) => {
      if (!(error instanceof StoreRejection)) throw error;
      deps.log.warn({platform: ref.platform, reason: error.reason}, 'store disowned a purchase');
    });
    if (!sighting) return;

    const verdict = await deps.db
      .transaction()
      .execute(tx => recordPurchase(tx, deps, {...sighting, voided}));
    if (mustAcknowledge(sighting.state, verdict)) {
      await (await storeFor(deps, ref.platform)).acknowledge?.(ref, sighting.state);
    }
  },
};
