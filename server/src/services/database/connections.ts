import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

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
      return {
        query: (text: string, values: unknown[]) =>
          client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined}),
        release: (broken?: boolean) => client.release(broken),
      } as unknown as PostgresPoolClient;
    },
  };
}
