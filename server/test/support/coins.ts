import type {World} from './world.ts';

/** Puts coins in a member's ledger without a store, for tests that are about spending them. */
export async function giveCoins(world: World, {id}: {id: string}, coins: number): Promise<void> {
  await world.db
    .insertInto('coinLedger')
    .values({userId: id, delta: coins, reason: 'purchase', createdAt: world.clock.now()})
    .execute();
}
