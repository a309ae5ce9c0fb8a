import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './database.ts';

export const PIPELINED = '/* pipelined */ ';

/**
 * Runs a statement whose result nobody reads. In a transaction on PostgreSQL, the caller goes on
 * without waiting for the answer. Statements still run in order, and a failure is thrown by the
 * next ordinary statement or in place of the commit.
 */
export async function pipelined(db: Db, query: Compilable | CompiledQuery): Promise<void> {
  const compiled = 'compile' in query ? query.compile() : query;
  await db.executeQuery(db.isTransaction ? {...compiled, sql: PIPELINED + compiled.sql} : compiled);
}
