import {PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Log} from '../log.ts';
import {connectionsOf} from './connections.ts';
import {createDb, TYPE_PARSERS, type Database} from './database.ts';
import {listenOnPostgres} from './listen.ts';

// Sent as statements, because PgBouncer refuses them as start-up parameters.
const SESSION_SETTINGS = [
  // Compiling costs more than any of our queries take to run.
  'set jit = off',
  // A server that froze or lost its network would otherwise hold members' locks for hours.
  "set idle_in_transaction_session_timeout = '20s'",
].join('; ');

export function openPostgres(url: string, log: Log, poolSize = 10): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse);

  // A database whose machine is gone closes no connection. Only unanswered probes reveal it.
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...connection,
    types,
    max: poolSize,
    idleTimeoutMillis: 600_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, whatever its types say
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );

  return {
    db: createDb(new PostgresDialect({pool: connectionsOf(pool)})),
    queueConnection: {...connection, max: 4},
    listen: (channel, onMessage, onReconnect) =>
      listenOnPostgres(connection, channel, onMessage, onReconnect),
    close: () => pool.end(),
  };
}
