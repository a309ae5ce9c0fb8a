import type {DealBreakers, DealBreakersPreview} from '#contract/dealBreakers/endpoints';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {lockMembers} from '../users/index.ts';
import {requireConsentFor} from '../profile/index.ts';
import {
  countRuledOut,
  discoverCriteria,
  openDiscover,
  todayAt,
  withAcquaintances,
} from '../ranking/index.ts';

export async function loadDealBreakers(db: Db, userId: string): Promise<DealBreakers> {
  const row = await db
    .selectFrom('dealBreakers')
    .select('rules')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.rules ?? {};
}

export async function saveDealBreakers(
  db: Db,
  userId: string,
  dealBreakers: DealBreakers,
): Promise<DealBreakers> {
  const rules = JSON.stringify(dealBreakers);
  await db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    await requireConsentFor(tx, userId, dealBreakers);
    await tx
      .insertInto('dealBreakers')
      .values({userId, rules})
      .onConflict(conflict => conflict.column('userId').doUpdateSet({rules}))
      .execute();
  });
  return dealBreakers;
}

export async function countHidden(
  deps: Deps,
  userId: string,
  proposed: DealBreakers,
): Promise<DealBreakersPreview> {
  const {index, viewer} = await openDiscover(deps, userId);
  const today = todayAt(deps.clock.now());
  const under = (dealBreakers: DealBreakers) => discoverCriteria({...viewer, dealBreakers}, today);
  const acquainted = await withAcquaintances(deps.db, viewer);
  const {total, ruledOut} = countRuledOut(index, acquainted, under({}), under(proposed));
  return {total, hidden: ruledOut};
}
