import {sql} from 'kysely';
import * as z from 'zod';
import {meChanged} from '#contract/account/me';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {StoreOutage} from '../../services/stores/errors.ts';
import type {PurchaseRef, PurchaseState, StoreNotification} from '../../services/stores/types.ts';
import {lockMembers} from '../users/index.ts';
import {appendToLedger} from './ledger.ts';
import {
  coinsWorth,
  isPaidUp,
  nextCheck,
  ownerOf,
  voidedOrderOf,
  type Claims,
  type PurchaseStanding,
} from './purchaseRules.ts';
import type {PurchaseRow} from './tables.ts';

/** One answer from a store. */
export interface Sighting {
  ref: PurchaseRef;
  state: PurchaseState;
  askedAt: Date;
  isTester(email: string): boolean;
  claimant?: string;
  voided?: StoreNotification['voided'];
}

export interface Verdict {
  /** The account that it counts for, or would if it were paid and not a test. */
  rightful: string | null;
  granted: boolean;
  standing: PurchaseStanding;
}

const replacesOf = (state: PurchaseState) =>
  state.kind === 'subscription' ? state.replaces : null;

/** The purchase, the one that it replaces and any that replaces it. */
async function loadFamily(tx: Tx, {ref, state}: Sighting) {
  const replaces = replacesOf(state);
  const rows = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('platform', '=', ref.platform)
    .where(sql<boolean>`(store_id = any(${[ref.storeId, replaces]}) or replaces = ${ref.storeId})`)
    .execute();
  return {
    earlier: rows.find(row => row.storeId === ref.storeId),
    predecessor: rows.find(row => row.storeId === replaces),
    replaced: rows.some(row => row.replaces === ref.storeId),
  };
}

/** Locks the purchase, which may have no row yet, and then everyone who could own it. */
async function lockAndLoad(tx: Tx, sighting: Sighting) {
  const {ref, state, claimant} = sighting;
  for (const storeId of [ref.storeId, replacesOf(state)].filter(Boolean).sort()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`purchase:${storeId}`}, 0))`.execute(
      tx,
    );
  }
  const {earlier, predecessor} = await loadFamily(tx, sighting);
  const ids = [earlier?.userId, predecessor?.userId, state.accountId, claimant].filter(
    (id): id is string => z.guid().safeParse(id).success,
  );
  await lockMembers(tx, ...ids);
  const accounts = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where(sql<boolean>`id = ${anyId(ids)}`)
    .execute();
  // Read again: an owner may have been deleted while we waited for their lock.
  return {
    ...(await loadFamily(tx, sighting)),
    emails: new Map(accounts.map(one => [one.id, one.email])),
  };
}

function fateOf(accountId: string | null, emails: Map<string, string | null>): Claims['named'] {
  if (!accountId) return 'nobody';
  if (!emails.has(accountId)) return 'unknown';
  return emails.get(accountId) ? 'exists' : 'deleted';
}

/** Brings our records, and the owner's coins or Premium, into line with what the store said. */
export async function recordPurchase(tx: Tx, deps: Deps, sighting: Sighting): Promise<Verdict> {
  const {ref, state, askedAt, claimant, voided} = sighting;
  const {earlier, predecessor, replaced, emails} = await lockAndLoad(tx, sighting);
  const holder = earlier?.userId ?? null;

  if (earlier && earlier.checkedAt > askedAt) {
    // A later question was answered first. If this answer still had work to do, ask again.
    if (!holder || voided) throw new StoreOutage('The store', 'answer overtaken');
    return {rightful: holder, granted: true, standing: earlier.standing};
  }

  const voidedOrder = voidedOrderOf(state, voided, earlier?.voidedOrder ?? null);
  const standing = voidedOrder !== null ? 'refunded' : replaced ? 'replaced' : state.status;
  const rightful = ownerOf(state, {
    holder,
    heldUntil: earlier && isPaidUp(earlier.standing) ? earlier.expiresAt : null,
    granted: earlier?.granted ?? false,
    named: fateOf(state.accountId, emails),
    continues: predecessor?.userId ?? null,
    claimant: claimant ?? null,
  });
  const email = rightful && emails.get(rightful);
  const paid = standing !== 'pending' && standing !== 'refunded';
  const userId = paid && email && (!state.test || sighting.isTester(email)) ? rightful : holder;

  const now = deps.clock.now();
  const row: PurchaseRow = {
    ...ref,
    userId,
    granted: userId !== null || (earlier?.granted ?? false),
    productId: state.productId,
    standing,
    coins: userId ? coinsWorth(state, standing) : 0,
    expiresAt: state.kind === 'subscription' ? state.expiresAt : null,
    renewsAs: state.kind === 'subscription' ? state.renewsAs : null,
    replaces: paid ? replacesOf(state) : (earlier?.replaces ?? null),
    voidedOrder,
    checkedAt: askedAt,
    nextCheckAt: nextCheck(state, {standing, owned: userId !== null}, now),
  };
  await tx
    .insertInto('purchases')
    .values(row)
    .onConflict(conflict => conflict.columns(['platform', 'storeId']).doUpdateSet(row))
    .execute();

  if (row.replaces && predecessor) {
    await tx
      .updateTable('purchases')
      .set({standing: 'replaced', nextCheckAt: null})
      .where('platform', '=', ref.platform)
      .where('storeId', '=', row.replaces)
      .execute();
  }

  const delta = row.coins - (earlier?.coins ?? 0);
  if (userId && delta !== 0) {
    const reason = earlier?.granted ? 'refund' : 'purchase';
    await appendToLedger(tx, deps, {
      userId,
      delta,
      reason,
      storeTransactionId: state.orderId,
      createdAt: now,
    });
  }
  if (userId && ref.kind === 'subscription') {
    const concerned = new Set([userId, holder ?? userId]);
    await deps.events.publish(tx, [...concerned], meChanged, {});
  }
  return {rightful, granted: userId !== null && userId === rightful, standing};
}
