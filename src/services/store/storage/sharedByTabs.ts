import type {ShelfStorage} from './types';

type Fields = Record<string, unknown>;
type Stored = Record<string, string | undefined>;

interface ImmediateStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const atOnce = (work: () => void) => new Promise<void>(resolve => resolve(work()));

/** A state's fields and their entries, such as one partner's draft. What lies deeper is one value. */
const MERGED_DEPTH = 2;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const keysOf = (...all: object[]) => [...new Set(all.flatMap(one => Object.keys(one)))];

/** What is stored, with the changes that this tab made since `base`. */
function merge(base: unknown, own: unknown, stored: unknown, depth: number): unknown {
  if (JSON.stringify(base) === JSON.stringify(own)) return stored;
  if (depth === 0 || !isFields(own) || !isFields(stored)) return own;
  const before = isFields(base) ? base : {};
  return Object.fromEntries(
    keysOf(own, stored).map(key => [key, merge(before[key], own[key], stored[key], depth - 1)]),
  );
}

function mergeSlice(base?: string, own?: string, stored?: string): string | undefined {
  if (base === own) return stored;
  if (!own || !stored || base === stored) return own;
  const [before, mine, theirs] = [base ?? '{}', own, stored].map(
    json => JSON.parse(json) as Fields,
  );
  if (mine?.version !== theirs?.version) return own;
  return JSON.stringify({
    ...mine,
    state: merge(before?.state, mine?.state, theirs?.state, MERGED_DEPTH),
  });
}

/**
 * Keeps shelves in storage that is written at once, since a page that is closed or reloaded
 * finishes nothing asynchronous. Each tab has a store of its own, so it writes only what it changed.
 * A shelf that is still in the `earlier` storage moves over when it is read.
 */
export function sharedByTabs(local: ImmediateStorage, earlier: ShelfStorage): ShelfStorage {
  const bases = new Map<string, string | null>();
  const parse = (json: string | null | undefined) => JSON.parse(json ?? '{}') as Stored;

  return {
    async getItem(key) {
      const moved = local.getItem(key) === null && (await earlier.getItem(key));
      if (moved) {
        local.setItem(key, moved);
        await earlier.removeItem(key);
      }
      const value = local.getItem(key);
      bases.set(key, value);
      return value;
    },
    setItem: (key, value) =>
      atOnce(() => {
        const [base, own, stored] = [
          parse(bases.get(key)),
          parse(value),
          parse(local.getItem(key)),
        ];
        const slices = keysOf(own, stored).map(name => [
          name,
          mergeSlice(base[name], own[name], stored[name]),
        ]);
        local.setItem(key, JSON.stringify(Object.fromEntries(slices)));
        bases.set(key, value);
      }),
    removeItem: key =>
      atOnce(() => {
        local.removeItem(key);
        bases.delete(key);
      }),
  };
}
