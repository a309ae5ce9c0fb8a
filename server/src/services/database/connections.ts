import type {PostgresPool, PostgresPoolClient} from 'kysely';
import pg from 'pg';

const PREPARED_STATEMENTS_MAX = 600;

/** Names each statement, so that a connection plans it once: planning is most of a short query. */
export function connectionsOf(pool: pg.Pool): PostgresPool {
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
      // When a value cannot be serialised, pg closes the statement but goes on using its name.
      let isSpoilt = false;
      return {
        async query(text: string, values: unknown[]) {
          const name = values.length > 0 && !isSpoilt ? nameOf(text) : undefined;
          try {
            return await client.query({text, values, name});
          } catch (error) {
            if (!(error instanceof pg.DatabaseError)) isSpoilt = true;
            throw error;
          }
        },
        release: (broken?: boolean) => client.release(broken || isSpoilt),
      } as unknown as PostgresPoolClient;
    },
  };
}
