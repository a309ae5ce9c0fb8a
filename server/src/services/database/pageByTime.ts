import {sql, type SelectQueryBuilder} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {Deps} from '../deps.ts';
import {readCursor, toPage} from '../paging.ts';

export const PAGE_SIZE = 20;

interface PageRequest {
  /** Names the list and its owner; a cursor works for that list only. */
  list: string;
  cursor: string | undefined;
  earliestFirst?: boolean;
}

/** One keyset page of a query whose rows have a moment, `at`, and an `id` to break ties. */
export async function pageByTime<
  Schema,
  Table extends keyof Schema,
  Row extends {at: Date; id: string},
>(
  {db, signer}: Deps,
  {list, cursor, earliestFirst}: PageRequest,
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<Page<Row>> {
  const last = readCursor<[string, string]>(signer, list, cursor);
  const [direction, beyond] = earliestFirst ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const {rows} = await sql<Row>`
    select * from ${query} as listed
    ${last ? sql`where (at, id) ${beyond} (${last[0]}::timestamptz, ${last[1]}::uuid)` : sql``}
    order by at ${direction}, id ${direction}
    limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return toPage(signer, list, rows, PAGE_SIZE, ({at, id}) => [at, id]);
}
