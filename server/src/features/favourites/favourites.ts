import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {MemberCard} from '#contract/members/views';
import {memberErrors} from '#contract/members/errors';
import {PAGE_SIZE, pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import {loadCards, loadViewer, requireVisible, stateOf} from '../members/index.ts';

export async function favour({db, clock}: Deps, ownerId: string, targetId: string): Promise<void> {
  if (ownerId === targetId) throw new Refusal(memberErrors.own_profile);
  await db.transaction().execute(async tx => {
    await lockMembers(tx, ownerId, targetId);
    await requireVisible(tx, ownerId, targetId);
    await tx
      .insertInto('favourites')
      .values({ownerId, targetId, createdAt: clock.now()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

export async function unfavour({db}: Deps, ownerId: string, targetId: string): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .execute();
}

function favouritesOf({db}: Deps, ownerId: string) {
  return db
    .selectFrom('favourites')
    .select(['targetId as id', 'createdAt as at'])
    .where('ownerId', '=', ownerId);
}

// A favourite who is out of sight reads as none, so that a suspension looks the same as a block.
function inSightOf(ownerId: string) {
  return sql<boolean>`${stateOf(ownerId, sql.ref('favourites.targetId'))} = 'visible'`;
}

export function visibleFavourites(deps: Deps, ownerId: string) {
  return favouritesOf(deps, ownerId).where(inSightOf(ownerId));
}

export async function isFavourite(deps: Deps, ownerId: string, targetId: string): Promise<boolean> {
  const row = await visibleFavourites(deps, ownerId)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function favouriteCards(
  deps: Deps,
  ownerId: string,
  cursor?: string,
): Promise<Page<MemberCard>> {
  // Cards leave out whoever is out of sight. Only a list of several pages must know that sooner.
  const isOnePage = sql`not exists (
    select from favourites where owner_id = ${ownerId} offset ${sql.lit(PAGE_SIZE)})`;
  const listed = favouritesOf(deps, ownerId).where(
    sql<boolean>`(${isOnePage} or ${inSightOf(ownerId)})`,
  );
  const [{items, nextCursor}, viewer] = await Promise.all([
    pageByTime(deps, {list: `favourites ${ownerId}`, cursor}, listed),
    loadViewer(deps.db, ownerId),
  ]);
  const ids = items.map(({id}) => id);
  return {items: await loadCards(deps.db, deps, viewer, ids), nextCursor};
}
