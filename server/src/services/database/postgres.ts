import {PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Log} from '../log.ts';
import {connectionsOf} from './connections.ts';
import {createDb, TYPE_PARSERS, type Database} from './database.ts';
import {listenOnPostgres} from './listen.ts';

export function openPostgres(url: string, log: Log, poolSize = 10): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: poolSize,
    pipeline: true,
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
    db: createDb(new PostgresDialect({pool: connectionsOf(pool)})),
    queueConnection: {connectionString: url, max: 4},
    listen: (channel, onMessage, onReconnect) =>
      listenOnPostgres(url, channel, onMessage, onReconnect),
    close: () => pool.end(),
  };
}
