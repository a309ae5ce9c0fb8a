import type {Reducer, UnknownAction} from '@reduxjs/toolkit';
import {accountSuspended, copiesOutdated, sessionClosed, sessionStarted} from './lifecycle';

/**
 * How long a slice's state lasts:
 * - `memory`: until the app closes or the session ends.
 * - `session`: across restarts, until the session ends. For copies of server data.
 * - `account`: also across an expired session of the same account. For drafts.
 * - `device`: across accounts. Never for anything personal.
 */
export type Lifetime = 'memory' | 'session' | 'account' | 'device';

/** The slices of one lifetime. It also carries the state of slices whose code is not loaded yet. */
export type Shelf = Record<string, {version: number; state: unknown} | undefined>;

/** Turns the state that one version wrote into the next version's. */
export type Upgrade = (older: never) => unknown;

export interface ShelvedSlice {
  name: string;
  lifetime: Lifetime;
  version: number;
  upgrades: Upgrade[];
  initial: unknown;
  reduce: (state: unknown, action: UnknownAction) => unknown;
}

const slices = new Map<string, ShelvedSlice>();

export function shelve(slice: ShelvedSlice): void {
  slices.set(slice.name, slice);
}

// Selectors need the same value each time, and the shelf keeps the old one until the next change.
const upgraded = new WeakMap<object, unknown>();

/** State that another version of the slice wrote is upgraded if it can be, and otherwise ignored. */
export function stateOn(shelf: Shelf, {name, version, upgrades, initial}: ShelvedSlice): unknown {
  const stored = shelf[name];
  if (stored?.version === version) return stored.state;
  if (!stored || stored.version > upgrades.length) return initial;
  if (!upgraded.has(stored)) {
    const steps = upgrades.slice(stored.version - 1);
    upgraded.set(
      stored,
      steps.reduce((state, step) => step(state as never), stored.state),
    );
  }
  return upgraded.get(stored);
}

export function ends(lifetime: Lifetime, action: UnknownAction): boolean {
  if (lifetime === 'device') return false;
  if (copiesOutdated.match(action)) return lifetime === 'session';
  if (sessionStarted.match(action)) return lifetime !== 'account' || !action.payload.sameAccount;
  if (sessionClosed.match(action)) return lifetime !== 'account' || action.payload === 'signed_out';
  return accountSuspended.match(action) && lifetime !== 'account';
}

export function shelfReducer(lifetime: Lifetime): Reducer<Shelf> {
  return (shelf = {}, action) => {
    if (ends(lifetime, action)) return {};
    let next = shelf;
    for (const slice of slices.values()) {
      if (slice.lifetime !== lifetime) continue;
      const before = stateOn(shelf, slice);
      const state = slice.reduce(before, action);
      if (state !== before) next = {...next, [slice.name]: {version: slice.version, state}};
    }
    return next;
  };
}
