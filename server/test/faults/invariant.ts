import {isDeepStrictEqual} from 'node:util';
import type {Db} from '../../src/services/database/database.ts';
import type {Crowd} from './load.ts';
import type {Site} from './site.ts';

export interface Scene extends Crowd {
  site: Site;
  db: Db;
}

/** Damages the evidence, in a transaction that is rolled back. May return a way to undo the rest. */
type Sabotage = (scene: Scene) => Promise<unknown> | (() => unknown);

export interface Invariant {
  name: string;
  /** One line for each breach. */
  check(scene: Scene): Promise<string[]> | string[];
  /** The check must notice each of these, or its silence means nothing. */
  sabotages: Record<string, Sabotage>;
}

/** Says where two lists first part, if they do. */
export function compare(subject: string, found: unknown[], expected: unknown[]): string[] {
  const length = Math.max(found.length, expected.length);
  for (let at = 0; at < length; at++) {
    if (isDeepStrictEqual(found[at], expected[at])) continue;
    const [is, should] = [found[at], expected[at]].map(item => JSON.stringify(item) ?? 'nothing');
    return [`${subject}: ${is} in place of ${should}, at ${at + 1} of ${length}`];
  }
  return [];
}

export async function forEach<Item>(
  items: Item[],
  check: (item: Item) => Promise<string[]> | string[],
): Promise<string[]> {
  const breaches = [];
  for (const item of items) breaches.push(...(await check(item)));
  return breaches;
}

/** A sabotage: takes the matching items out of a list, until it is undone. */
export function hide<Item>(items: Item[], isHidden: (item: Item) => boolean): () => void {
  const whole = [...items];
  items.splice(0, Infinity, ...whole.filter(item => !isHidden(item)));
  return () => void items.splice(0, Infinity, ...whole);
}
