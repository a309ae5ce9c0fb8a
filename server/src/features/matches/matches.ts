import {sql} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {Match, MatchFilter} from '#contract/matches/endpoints';
import {sharedItems} from '#contract/members/score';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {hasPremiumSql} from '../billing/index.ts';
import {partFinder} from '../likes/index.ts';
import {loadCards, loadViewer, stateOf} from '../members/index.ts';

const FILTERS = {
  new: sql<boolean>`not talking`,
  unseen: sql<boolean>`not celebrated`,
  fresh: sql<boolean>`(not talking or not celebrated)`,
};

function matchesOf(db: Db, userId: string) {
  return db
    .selectFrom('choices')
    .select(['targetId as id', 'matchedAt as at', 'talking', 'celebrated'])
    .where('ownerId', '=', userId)
    .where('matchedAt', 'is not', null)
    .where(sql<boolean>`${stateOf(userId, sql.ref('choices.targetId'))} = 'visible'`)
    .$narrowType<{at: Date}>();
}

async function presentMatches(
  deps: Deps,
  userId: string,
  rows: {id: string; talking: boolean; celebrated: boolean}[],
): Promise<Match[]> {
  if (rows.length === 0) return [];
  const {db, clock} = deps;
  const ids = rows.map(({id}) => id);
  const viewer = await loadViewer(db, userId);
  const [cards, findPart, theirLikes] = await Promise.all([
    loadCards(db, deps, viewer, ids),
    partFinder(db, deps, userId),
    db
      .selectFrom('choices')
      .innerJoin('profiles', 'profiles.userId', 'choices.ownerId')
      .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.approvedRevisionId')
      .select(['ownerId', 'matchedAt', 'aboutKind', 'aboutId', 'interests'])
      .select([
        hasPremiumSql(userId, clock.now()).as('you'),
        hasPremiumSql(sql.ref('choices.ownerId'), clock.now()).as('they'),
      ])
      .where('ownerId', '=', anyId(ids))
      .where('targetId', '=', userId)
      .execute(),
  ]);
  return cards.flatMap(card => {
    const theirs = theirLikes.find(({ownerId}) => ownerId === card.userId);
    const own = rows.find(({id}) => id === card.userId);
    // The match may have ended between the two reads.
    if (!own || !theirs?.matchedAt) return [];
    return {
      ...card,
      matchedAt: theirs.matchedAt.toISOString(),
      about: findPart(theirs),
      sharedInterests: sharedItems(viewer.interests, theirs.interests),
      canWrite: {you: theirs.you, they: theirs.they},
      isNew: !own.talking,
      isUnseen: !own.celebrated,
    };
  });
}

export async function matchesPage(
  deps: Deps,
  userId: string,
  {only, cursor}: {only?: MatchFilter; cursor?: string},
): Promise<Page<Match>> {
  const all = matchesOf(deps.db, userId);
  const {items, nextCursor} = await pageByTime(
    deps,
    {list: `matches ${only ?? 'all'} ${userId}`, cursor},
    only ? all.where(FILTERS[only]) : all,
  );
  return {items: await presentMatches(deps, userId, items), nextCursor};
}

export async function findMatch(
  deps: Deps,
  userId: string,
  memberId: string,
): Promise<Match | null> {
  const rows = await matchesOf(deps.db, userId).where('targetId', '=', memberId).execute();
  return (await presentMatches(deps, userId, rows))[0] ?? null;
}

export async function markCelebrated({db}: Deps, userId: string, memberId: string): Promise<void> {
  await db
    .updateTable('choices')
    .set({celebrated: true})
    .where('ownerId', '=', userId)
    .where('targetId', '=', memberId)
    .where('matchedAt', 'is not', null)
    .execute();
}
