import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {MemberCard} from '#contract/members/views';
import {socialErrors} from '#contract/social/errors';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers} from '../accounts/index.ts';
import {loadCards, loadViewer, requireVisible, stateOf} from '../members/index.ts';

export async function favour({db, clock}: Deps, ownerId: string, targetId: string): Promise<void> {
  if (ownerId === targetId) throw new Refusal(socialErrors.own_profile);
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

// A favourite who is out of sight reads as none, so that a suspension looks the same as a block.
export function visibleFavourites({db}: Deps, ownerId: string) {
  return db
    .selectFrom('favourites')
    .select(['targetId as id', 'createdAt as at'])
    .where('ownerId', '=', ownerId)
    .where(stateOf(ownerId, sql.ref('favourites.targetId')), '=', 'visible');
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
  const [{items, nextCursor}, viewer] = await Promise.all([
    pageByTime(deps, {list: `favourites ${ownerId}`, cursor}, visibleFavourites(deps, ownerId)),
    loadViewer(deps.db, ownerId),
  ]);
  const ids = items.map(({id}) => id);
  return {items: await loadCards(deps.db, deps, viewer, ids), nextCursor};
}
