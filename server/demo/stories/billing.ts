import {randomUUID} from 'node:crypto';
import {spendOnBoost, verifyPurchase} from '#contract/billing/endpoints';
import {practiceBuy, practiceFinish} from '#contract/demo/practiceStore';
import type {Cast} from '../cast.ts';
import {openShop} from '../practiceStore/shop.ts';

/** Piotr bought 50 coins, boosted once for 20 and had 15 refunded, which leaves him 15. */
export async function story({
  piotr,
  deps,
  hoursAgo,
}: Pick<Cast, 'piotr' | 'deps' | 'hoursAgo'>): Promise<void> {
  const {id, productId, token} = await piotr.call(practiceBuy, {body: {productId: 'coins_50'}});
  const verify = () => piotr.call(verifyPurchase, {body: {platform: 'ios', productId, token}});

  await hoursAgo(70, verify);
  await piotr.call(practiceFinish, {body: {id}});
  await hoursAgo(46, () =>
    piotr.call(spendOnBoost, {body: {clientId: randomUUID(), reason: 'boost'}}),
  );

  await (await deps.use(openShop)).refund(piotr.id, id, 30);
  // The store's notification would do this too, but only once the job queue is running.
  await verify();
}
