import {PostgresDialect, type PostgresPool, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import type {Log} from '../log.ts';
import {createDb, TYPE_PARSERS, type Database} from './database.ts';
import {listenOnPostgres} from './listen.ts';

const PREPARED_STATEMENTS_MAX = 600;

export function openPostgres(url: string, log: Log, poolSize = 10): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: poolSize,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 600_000,
    // Compiling costs more than any of our queries take to run.
    options: '-c jit=off',
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );

  return {
    db: createDb(new PostgresDialect({pool: preparing(pool)})),
    queueConnection: {connectionString: url, max: 4},
    listen: (channel, onMessage, onReconnect) =>
      listenOnPostgres(url, channel, onMessage, onReconnect),
    close: () => pool.end(),
  };
}

/** Names each statement, so that a connection plans it once: planning is most of a short query. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < PREPARED_STATEMENTS_MAX) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined});
      return {query, release: () => client.release()} as unknown as PostgresPoolClient;
    },
  };
}
