export const SHIELD_MS = 450;
/** How far the second tap may land from the first, in points. */
export const SHIELD_RADIUS = 32;
/** An overlay that comes or goes later than this finds the finger gone. */
const RECENT_MS = 1_000;

export interface Spot {
  x: number;
  y: number;
}

let last: (Spot & {at: number}) | undefined;

/** A clock that was set back must not keep the moment alive. */
export function isWithin(ms: number, since: number): boolean {
  return Math.abs(Date.now() - since) < ms;
}

export function noteTap(spot: Spot): void {
  last = {...spot, at: Date.now()};
}

export function recentTap(): Spot | undefined {
  return last && isWithin(RECENT_MS, last.at) ? last : undefined;
}
