import {sql} from 'kysely';
import type {Db} from '../../src/services/database/database.ts';

async function tableNames(db: Db): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(
    db,
  );
  return [...rows.map(row => row.name), 'pgboss.job'];
}

/** Each `table.column` in which any of the texts occurs, the job queue included. */
export async function placesHolding(db: Db, texts: string[]): Promise<string[]> {
  const patterns = texts.map(text => `%${text}%`);
  const places = [];
  for (const table of await tableNames(db)) {
    const {rows} = await sql<{key: string}>`
      select distinct field.key from ${sql.raw(table)} as found, jsonb_each_text(to_jsonb(found)) as field
      where field.value ilike any(${patterns})`.execute(db);
    places.push(...rows.map(({key}) => `${table}.${key}`));
  }
  return places.sort();
}

const MARKS = {
  writes: 'sum(xmin::text::bigint)',
  content: 'sum(hashtext(found::text))',
};

/** Resolves to a function that gives a value for each table, which follows its writes or content. */
export async function fingerprinter(
  db: Db,
  except: string[],
  of: keyof typeof MARKS = 'writes',
): Promise<() => Promise<unknown>> {
  const tables = (await tableNames(db)).filter(table => !except.includes(table));
  const columns = tables.map(
    table => `(select count(*) || ':' || ${MARKS[of]} from ${table} as found) as "${table}"`,
  );
  return async () => (await sql.raw(`select ${columns.join(', ')}`).execute(db)).rows[0];
}
