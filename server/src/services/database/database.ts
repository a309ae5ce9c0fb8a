import {CamelCasePlugin, Kysely, type Dialect, type Transaction} from 'kysely';
import type {ConstructorOptions} from 'pg-boss';

/** Each feature adds its own tables here, in its `tables.ts`. Names are camelCase in queries. */
export interface Tables {
  installation: {mode: 'demo' | 'production'};
}

/** The pool or an open transaction. Inside a transaction, use only the transaction. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export interface Database {
  readonly db: Db;
  readonly queueConnection: ConstructorOptions;
  /** Resolves to the function that stops listening. */
  listen(
    channel: string,
    onMessage: (payload: string) => void,
    onReconnect: () => void,
  ): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

export function createDb(dialect: Dialect): Db {
  return new Kysely({dialect, plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})]});
}

const INT8 = 20;
const DATE = 1082;

/** The two drivers disagree about these types, so both are given the same parsers. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: String,
};
