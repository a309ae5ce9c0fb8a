import {setTimeout as sleep} from 'node:timers/promises';
import type {Site} from './site.ts';

/** What every part of one round shares. */
export interface Run {
  site: Site;
  /** Aborts when the round is over, or out of time. Every wait obeys it. */
  signal: AbortSignal;
  /** Once true, members finish what they are doing and start nothing new. */
  windingDown: boolean;
  figures: Record<'faults' | 'acknowledged' | 'observed', Record<string, number>>;
}

export function count(figures: Record<string, number>, name: string, by = 1): void {
  figures[name] = (figures[name] ?? 0) + by;
}

export function pause({signal}: Run, ms: number): Promise<void> {
  return sleep(ms, undefined, {signal});
}

export async function until<Value>(run: Run, read: () => Value): Promise<Value> {
  for (; ; await pause(run, 50)) {
    const value = read();
    if (value) return value;
  }
}
