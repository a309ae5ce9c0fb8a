import type {verifyPurchase} from '#contract/billing/endpoints';
import {purchaseErrors} from '#contract/billing/errors';
import {HOUR_MS} from '#contract/common/calendar';
import type {InputOf, OutputOf} from '#contract/common/endpoint';
import type {ErrorKind} from '#contract/common/errors';
import type {Deps} from '../../services/deps.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {StoreOutage, StoreRejection} from '../../services/stores/errors.ts';
import {entitlementOf} from './entitlement.ts';
import {coinsOf} from './ledger.ts';
import {recordPurchase, type Verdict} from './recordPurchase.ts';
import {mustAcknowledge, refreshPurchase, sight} from './refreshPurchase.ts';
import {storeFor} from './stores.ts';

type Claim = InputOf<typeof verifyPurchase>['body'];

/** Every claim spends some of the quota that the stores give the whole service. */
const CLAIMS = {name: 'purchase-claims', max: 200, windowMs: HOUR_MS};

async function judge(deps: Deps, claimant: string, claim: Claim): Promise<Verdict> {
  const store = await storeFor(deps, claim.platform);
  const sighting = await sight(deps, await store.identify(claim));
  return deps.db.transaction().execute(async tx => {
    const verdict = await recordPurchase(tx, deps, {...sighting, claimant});
    if (mustAcknowledge(sighting.state, verdict)) {
      await deps.queue.enqueue(tx, refreshPurchase, {ref: sighting.ref});
    }
    return verdict;
  });
}

function objection({rightful, standing, granted}: Verdict, claimant: string): ErrorKind | null {
  if (rightful !== claimant) return purchaseErrors.wrong_account;
  if (standing === 'pending') return purchaseErrors.purchase_pending;
  if (standing === 'refunded') return purchaseErrors.purchase_refunded;
  return granted ? null : purchaseErrors.test_purchase;
}

export async function claimPurchase(
  deps: Deps,
  userId: string,
  claim: Claim,
): Promise<OutputOf<typeof verifyPurchase>> {
  await limitRate(deps, CLAIMS, userId);
  const verdict = await judge(deps, userId, claim).catch((error: unknown) => {
    if (error instanceof StoreRejection) throw new Refusal(purchaseErrors[error.reason]);
    if (!(error instanceof StoreOutage)) throw error;
    deps.log.warn({err: error}, 'purchase could not be checked');
    throw new Refusal(purchaseErrors.store_unavailable);
  });

  // After the commit, because a refund that this claim brought to light must stay recorded.
  const refusal = objection(verdict, userId);
  if (refusal) throw new Refusal(refusal);

  const [entitlement, coins] = await Promise.all([
    entitlementOf(deps.db, userId, deps.clock.now()),
    coinsOf(deps.db, userId),
  ]);
  return {entitlement, coins};
}
