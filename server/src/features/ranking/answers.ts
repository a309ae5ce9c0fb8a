import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Db} from '../../services/database/database.ts';
import type {Deps, Provider} from '../../services/deps.ts';
import {choiceOf, hasWrittenTo} from '../members/index.ts';
import {bookmarkColumns, isLoggedSince, isUnbroken, type Bookmark} from './changeLog.ts';
import {packed} from './listings.ts';
import {liveIndex, type Opened} from './liveIndex.ts';
import type {PackedIds} from './memory/ids.ts';
import {MemberSet} from './memory/memberSet.ts';

/** Whom a member had liked, passed or written to at a bookmark. */
interface Answers {
  members: MemberSet;
  bookmark: Bookmark;
}

const CACHE_BYTES = 16 * 2 ** 20;
const BYTES_PER_ENTRY = 1000;
const CHANGES_MAX = 100;

async function readAll(db: Db, userId: string): Promise<Answers> {
  const ids = packed(sql`
    select target_id from choices where owner_id = ${userId} union
    select target_id from acquaintances where owner_id = ${userId} and via = 'wrote' order by 1`);
  const {rows} = await sql<Bookmark & {ids: PackedIds}>`
    select ${bookmarkColumns}, ${ids} as ids`.execute(db);
  const {ids: sorted, ...bookmark} = rows[0]!;
  return {members: MemberSet.ofSorted(sorted), bookmark};
}

/** Null if the log cannot tell, or reading everything is the quicker way. */
async function readSince(db: Db, userId: string, known: Answers): Promise<Answers | null> {
  const target = sql<string>`changed.target_id`;
  const {rows} = await sql<Bookmark & {changes: [string, boolean][]}>`
    select ${bookmarkColumns}, to_json(array(
      select json_build_array(${target},
        ${choiceOf(userId, target)} is not null or ${hasWrittenTo(userId, target)})
      from answer_changes changed where owner_id = ${userId} and ${isLoggedSince(known.bookmark)}
      limit ${sql.lit(CHANGES_MAX)})) as changes`.execute(db);
  const {changes, ...bookmark} = rows[0]!;
  if (changes.length === CHANGES_MAX || !isUnbroken(known.bookmark, bookmark)) return null;
  const members = changes.reduce(
    (set, [memberId, answered]) => (answered ? set.with(memberId) : set.without(memberId)),
    known.members,
  );
  return {members, bookmark};
}

/** The answers of those who are browsing. Each entry is true of its bookmark, so any may be dropped or overwritten. */
const recentAnswers: Provider<LRUCache<string, Answers>> = () =>
  new LRUCache<string, Answers>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({members}) => BYTES_PER_ENTRY + members.bytes,
  });

async function answeredBy(deps: Deps, userId: string): Promise<MemberSet> {
  const cache = deps.use(recentAnswers);
  const known = cache.get(userId);
  const answers =
    (known && (await readSince(deps.db, userId, known))) ?? (await readAll(deps.db, userId));
  cache.set(userId, answers);
  return answers.members;
}

/** The index, and a viewer whose lists leave out whom they have liked, passed or written to. */
export async function openDiscover(deps: Deps, userId: string): Promise<Opened> {
  const [{index, viewer}, answered] = await Promise.all([
    deps.use(liveIndex).openFor(userId),
    answeredBy(deps, userId),
  ]);
  return {index, viewer: {...viewer, answered}};
}
