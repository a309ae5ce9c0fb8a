import {DAY_MS, HOUR_MS} from '../common/calendar.ts';

export const TRIAL_DAYS = 30;
export const TRIAL_REMINDER_DAYS = 3;

export const COIN_COSTS = {boost: 20, highlight_date: 10} as const;
export type SpendReason = keyof typeof COIN_COSTS;

export const BOOST_MS = HOUR_MS;
export const BOOST_KM = 50;

/**
 * For a trial that the server says is running. Rounded up, so its last hour is still one day, and
 * kept in range, because a phone's clock may be a little off.
 */
export function trialDaysLeft(end: string, now: Date): number {
  const days = Math.ceil((Date.parse(end) - now.getTime()) / DAY_MS);
  return Math.min(TRIAL_DAYS, Math.max(1, days));
}

/** How long a purchase record outlives its deleted owner, from when its store last spoke of it. */
export const UNLINKED_PURCHASE_DAYS = 400;
