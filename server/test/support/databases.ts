import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import pg from 'pg';
import type {Database} from '../../src/services/database/database.ts';
import {openEmbedded} from '../../src/services/database/embedded.ts';
import {openPostgres} from '../../src/services/database/postgres.ts';
import {createLog} from '../../src/services/log.ts';

const postgresUrl = process.env.TEST_POSTGRES_URL;

export interface TestDatabase {
  database: Database;
  /** Only on PostgreSQL. */
  url?: string;
}

// Making and migrating a database is slow, so an emptied one serves the next world.
const spare: TestDatabase[] = [];

export async function takeDatabase(): Promise<TestDatabase> {
  const used = spare.pop();
  if (!postgresUrl) return used ?? {database: await openEmbedded()};
  return connect(used?.url ?? (await createPostgresDatabase()));
}

export function connect(url: string): TestDatabase {
  return {url, database: openPostgres(url, createLog('silent'))};
}

export async function returnDatabase(used: TestDatabase): Promise<void> {
  await sql`do $$ declare name text; begin
    set local session_replication_role = replica;
    for name in select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%' loop
      execute format('delete from %I', name);
    end loop;
    delete from pgboss.job;
    delete from pgboss.schedule;
  end $$`.execute(used.database.db);
  if (used.url) await used.database.close();
  spare.push(used);
}

/** An empty database on the throwaway PostgreSQL. */
export async function createPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, postgresUrl).href;
}
