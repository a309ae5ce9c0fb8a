import type * as z from 'zod';
import type {Clock} from './clock.ts';
import type {Db, Tx} from './database/database.ts';
import type {Events} from './events.ts';
import type {Log} from './log.ts';
import type {Mailer} from './mail.ts';
import type {JobOf, Queue} from './queue.ts';
import {readSettings, type Settings} from './settings.ts';
import type {Signer} from './signer.ts';

/** What one running server gives its use cases. */
export interface Deps {
  readonly settings: Settings;
  readonly db: Db;
  readonly clock: Clock;
  readonly log: Log;
  readonly signer: Signer;
  readonly mailer: Mailer;
  readonly events: Events;
  readonly queue: Queue<Deps>;
  /** This server's one instance of a provider's value, made on first use. */
  use<Value>(provider: Provider<Value>): Value;
  /** Runs every feature's reactions to the signal, inside the caller's transaction. */
  emit<Payload>(tx: Tx, signal: Signal<Payload>, payload: Payload): Promise<void>;
}

/** Makes something that a server has one of, such as a vendor's adapter or the ranking index. */
export type Provider<Value> = (deps: Deps) => Value;

export interface Override {
  provider: Provider<unknown>;
  replacement: Provider<unknown>;
}

/** Lets the demo or a test put something else in a provider's place. */
export function override<Value>(
  provider: Provider<Value>,
  replacement: Provider<NoInfer<Value>>,
): Override {
  return {provider, replacement};
}

export type SettingsGroup<Value = unknown> = Provider<Value> & {schema: z.ZodType};

/** A feature's own environment variables. List it in the feature, so it is checked at start. */
export function defineSettings<Schema extends z.ZodType>(
  schema: Schema,
): SettingsGroup<z.output<Schema>> {
  return Object.assign((deps: Deps) => readSettings(schema, deps.settings.env), {schema});
}

export type Job<Data extends object = object> = JobOf<Deps, Data>;

/** A fact that one feature announces and others act on, without importing each other. */
export interface Signal<Payload> {
  readonly name: string;
  /** Never set; it carries the type. */
  readonly payload?: Payload;
}

export interface Reaction<Payload = unknown> {
  readonly signal: Signal<Payload>;
  run(tx: Tx, deps: Deps, payload: Payload): Promise<unknown>;
}

export function on<Payload>(
  signal: Signal<Payload>,
  run: Reaction<Payload>['run'],
): Reaction<Payload> {
  return {signal, run};
}
