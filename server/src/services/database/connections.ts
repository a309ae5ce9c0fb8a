import {setImmediate} from 'node:timers/promises';
import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';
import {PIPELINED} from './pipelined.ts';

const PREPARED_STATEMENTS_MAX = 600;

type Send = (text: string, values: unknown[]) => Promise<unknown>;

/** Waiting for each answer in turn is most of a transaction's time, so some are not waited for. */
function pipelining(send: Send): Send {
  const unanswered: Promise<unknown>[] = [];

  return async (text, values) => {
    if (text === 'begin' || text.startsWith(PIPELINED)) {
      const answer = send(text, values);
      // Its failure is thrown further down, by a later statement.
      answer.catch(() => {});
      unanswered.push(answer);
      return {rows: []};
    }
    const earlier = unanswered.splice(0);
    if (text === 'rollback' || earlier.length === 0) return send(text, values);
    // A statement can fail before it leaves, which PostgreSQL would not know of at the commit. Such
    // a failure comes at once. After any other, PostgreSQL answers the commit by rolling back.
    if (text === 'commit') await Promise.race([Promise.all(earlier), setImmediate()]);
    return (await Promise.all([...earlier, send(text, values)])).at(-1);
  };
}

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
        query: pipelining((text, values) =>
          client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined}),
        ),
        release: (broken?: boolean) => client.release(broken),
      } as unknown as PostgresPoolClient;
    },
  };
}
