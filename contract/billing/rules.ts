import {DAY_MS, HOUR_MS} from '../common/calendar.ts';
import type {EntitlementView} from './views.ts';

export const TRIAL_DAYS = 30;
export const TRIAL_NOTICE_DAYS = 3;

export const COIN_COSTS = {boost: 20, highlight_date: 10} as const;
export type SpendReason = keyof typeof COIN_COSTS;

export const BOOST_MS = HOUR_MS;

type Term = Pick<EntitlementView, 'tier' | 'expiresAt'>;

export function hasPremium({tier, expiresAt}: Term, now: Date): boolean {
  return tier !== 'free' && expiresAt !== null && new Date(expiresAt) > now;
}

/** Rounded up: the last hour of a trial is still "1 day left". */
export function daysLeft(end: string, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(end) - now.getTime()) / DAY_MS));
}
