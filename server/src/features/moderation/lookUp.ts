import {sql, type RawBuilder} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {MemberSummary} from '#contract/moderation/views';
import {anyId} from '../../services/database/anyId.ts';
import type {Deps} from '../../services/deps.ts';
import {onePage, readCursor, toPage} from '../../services/paging.ts';
import {memberIdIn} from '../cases/index.ts';
import {searchTowns} from '../towns/index.ts';
import {presentSummary, summaries} from './summaries.ts';

const PAGE_SIZE = 20;
const MOST_WORDS_IN_A_NAME = 3;

interface Reading {
  name: string;
  townIds?: (string | number)[];
}

/** "Anna Maria Łódź" is a whole name, or Anna in Maria Łódź, or Anna Maria in Łódź. */
function readingsOf(query: string): Reading[] {
  const inTown = (name: string[], town: string[]) => ({
    name: name.join(' ').trim(),
    townIds: searchTowns(town.join(' ')).map(({id}) => id),
  });
  const [name = '', ...town] = query.split(',');
  if (town.length > 0) return [town.join('').trim() ? inTown([name], town) : {name: name.trim()}];
  const words = query.split(/\s+/);
  const splits = words.slice(1, MOST_WORDS_IN_A_NAME + 1);
  return [
    {name: query},
    ...splits.map((_, at) => inTown(words.slice(0, at + 1), words.slice(at + 1))),
  ];
}

const keyOf = (revision: string) =>
  sql<string>`name_key(${sql.ref(`${revision}.displayName`)}) collate "C"`;

function matches(revision: string, readings: Reading[]): RawBuilder<boolean> {
  const each = readings.map(
    ({name, townIds}) => sql`(
      ${keyOf(revision)} between name_key(${name}) and name_key(${name}) || chr(1114111)
      and ${townIds ? sql`${sql.ref(`${revision}.cityId`)} = any(${townIds})` : sql`true`})`,
  );
  return sql`(${sql.join(each, sql` or `)})`;
}

/** By the name that others see or the one that awaits review, each member once. */
async function namesakes(
  {db, signer}: Deps,
  moderatorId: string,
  query: string,
  cursor?: string,
): Promise<Page<{userId: string}>> {
  const list = `lookup:${moderatorId}:${query}`;
  const after = readCursor<[key: string, userId: string]>(signer, list, cursor);
  const readings = readingsOf(query);
  const {rows} = await sql<{key: string; userId: string}>`
    select ${keyOf('named')} as key, named.user_id from profile_revisions named
    where ${matches('named', readings)} and named.user_id <> ${moderatorId}
      and ${after ? sql`(${keyOf('named')}, named.user_id) > (${sql.join(after)})` : sql`true`}
      and not exists (
        select from profile_revisions other
        where other.user_id = named.user_id and other.id < named.id and ${matches('other', readings)})
    order by 1, 2 limit ${PAGE_SIZE + 1}`.execute(db);
  return toPage(signer, list, rows, PAGE_SIZE, row => [row.key, row.userId]);
}

export async function lookUp(
  deps: Deps,
  moderatorId: string,
  {query, cursor}: {query: string; cursor?: string},
): Promise<Page<MemberSummary>> {
  async function membersWhere(condition: RawBuilder<boolean>) {
    const rows = summaries(deps.db).where(condition).where('users.id', '<>', moderatorId);
    return (await rows.execute()).map(row => presentSummary(deps, row));
  }
  if (query.includes('@')) return onePage(await membersWhere(sql`email = ${query.toLowerCase()}`));
  const id = memberIdIn(query);
  if (id) return onePage(await membersWhere(sql`users.id = ${id}`));

  const {items, nextCursor} = await namesakes(deps, moderatorId, query, cursor);
  const ids = items.map(({userId}) => userId);
  const members = await membersWhere(sql`users.id = ${anyId(ids)}`);
  return {
    items: members.toSorted((a, b) => ids.indexOf(a.userId) - ids.indexOf(b.userId)),
    nextCursor,
  };
}
