import {sql, type Insertable} from 'kysely';
import {meChanged} from '#contract/account/me';
import {coinErrors} from '#contract/billing/errors';
import {COIN_COSTS, type SpendReason} from '#contract/billing/rules';
import type {CoinsView} from '#contract/billing/views';
import type {Db, Tables, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {readCursor, toPage} from '../../services/paging.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';

const PAGE_SIZE = 20;

function ledgerOf(db: Db, userId: string) {
  return db
    .selectFrom('coinLedger')
    .select(sql<number>`coalesce(sum(delta), 0)::integer`.as('balance'))
    .where('userId', '=', userId);
}

/** What the member can spend: a refund may take the ledger itself below zero. */
export async function coinsOf(db: Db, userId: string): Promise<number> {
  const {balance} = await ledgerOf(db, userId).executeTakeFirstOrThrow();
  return Math.max(0, balance);
}

/** The caller holds the member's lock. */
export async function appendToLedger(
  tx: Tx,
  {events}: Deps,
  entry: Insertable<Tables['coinLedger']>,
): Promise<void> {
  await tx.insertInto('coinLedger').values(entry).execute();
  await events.publish(tx, [entry.userId], meChanged, {});
}

interface Spend {
  userId: string;
  reason: SpendReason;
  /** The same one is charged only once. */
  clientId: string;
}

/** Charges in the caller's transaction, so a refusal that follows costs the member nothing. */
export async function spendCoins(
  tx: Tx,
  deps: Deps,
  {userId, reason, clientId}: Spend,
): Promise<{coins: number; charged: boolean}> {
  // Simultaneous spends would otherwise see the same balance.
  await lockMembers(tx, userId);
  const {balance, repeated} = await ledgerOf(tx, userId)
    .select(
      sql<boolean | null>`bool_or(reason = ${reason} and client_id = ${clientId})`.as('repeated'),
    )
    .executeTakeFirstOrThrow();
  if (repeated) return {coins: Math.max(0, balance), charged: false};

  const cost = COIN_COSTS[reason];
  if (balance < cost) throw new Refusal(coinErrors.insufficient_coins);
  await appendToLedger(tx, deps, {
    userId,
    delta: -cost,
    reason,
    clientId,
    createdAt: deps.clock.now(),
  });
  return {coins: balance - cost, charged: true};
}

export async function coinHistory(
  {db, signer}: Deps,
  userId: string,
  cursor: string | undefined,
): Promise<CoinsView> {
  const list = `coins:${userId}`;
  const before = readCursor<number>(signer, list, cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await db
    .selectFrom('coinLedger')
    .select(['id', 'delta', 'reason', 'createdAt', ledgerOf(db, userId).as('balance')])
    .where('userId', '=', userId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const balance = rows[0]?.balance ?? 0;
  const {items, nextCursor} = toPage(signer, list, rows, PAGE_SIZE, row => row.id);
  return {
    coins: Math.max(0, balance),
    shortfall: Math.max(0, -balance),
    items: items.map(({id, delta, reason, createdAt}) => ({
      id: String(id),
      delta,
      reason,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor,
  };
}
