import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import {LIKES_COUNTED} from '#contract/likes/rules';
import type {LikesSummary, ReceivedLike} from '#contract/likes/views';
import type {Db} from '../../services/database/database.ts';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {loadCards, loadViewer, stateOf} from '../members/index.ts';
import {likesLeft} from './allowance.ts';
import {partFinder} from './parts.ts';

const FACES = 3;

export function waitingLikes(db: Db, userId: string) {
  return db
    .selectFrom('choices')
    .select(['ownerId as id', 'chosenAt as at', 'aboutKind', 'aboutId'])
    .where('targetId', '=', userId)
    .where(sql<boolean>`waiting and ${stateOf(userId, sql.ref('choices.ownerId'))} = 'visible'`);
}

export async function likesPage(
  deps: Deps,
  userId: string,
  cursor?: string,
): Promise<Page<ReceivedLike>> {
  const {db} = deps;
  const [{items, nextCursor}, viewer, findPart] = await Promise.all([
    pageByTime(deps, {list: `likes ${userId}`, cursor}, waitingLikes(db, userId)),
    loadViewer(db, userId),
    partFinder(db, deps, userId),
  ]);
  const likes = new Map(items.map(like => [like.id, like]));
  const cards = await loadCards(db, deps, viewer, [...likes.keys()]);
  return {
    items: cards.map(card => {
      const like = likes.get(card.userId)!;
      return {...card, likedAt: like.at.toISOString(), about: findPart(like)};
    }),
    nextCursor,
  };
}

export async function summariseLikes(deps: Deps, userId: string): Promise<LikesSummary> {
  const {db, clock} = deps;
  const [latest, viewer, left] = await Promise.all([
    waitingLikes(db, userId)
      .orderBy('chosenAt', 'desc')
      .orderBy('ownerId', 'desc')
      .limit(sql.lit(LIKES_COUNTED + 1))
      .execute(),
    loadViewer(db, userId),
    likesLeft(db, userId, clock.now()),
  ]);
  const firstIds = latest.slice(0, FACES).map(({id}) => id);
  const cards = await loadCards(db, deps, viewer, firstIds);
  return {waiting: latest.length, faces: cards.map(card => card.photo), likesLeft: left};
}
