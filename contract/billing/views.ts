import * as z from 'zod';
import {allOrNothing, whenUnknown} from '../common/unknown.ts';
import {pageOf} from '../common/endpoint.ts';
import {instant} from '../common/schemas.ts';
import {PLAN_IDS, PLATFORMS} from './products.ts';

const subscriptionView = z.object({
  productId: z.enum(PLAN_IDS),
  platform: z.enum(PLATFORMS),
  /** After a failed payment, Premium goes on during `grace` and stops during `on_hold`. */
  status: z.enum(['active', 'grace', 'on_hold', 'paused']),
  endsAt: instant,
  /** The plan that the store will charge for next; null once it is cancelled. */
  renewsAs: z.enum(PLAN_IDS).nullable(),
});
export type SubscriptionView = z.infer<typeof subscriptionView>;

export const entitlementView = z.object({
  tier: whenUnknown(z.enum(['free', 'trial', 'premium']), () => 'premium'),
  /** The later of the trial's end and the subscription's. */
  expiresAt: instant.nullable(),
  /** Null until the profile is submitted. */
  trialEndsAt: instant.nullable(),
  subscription: whenUnknown(allOrNothing(subscriptionView.nullable()), () => null),
});
export type EntitlementView = z.infer<typeof entitlementView>;

const ledgerEntry = z.object({
  id: z.string(),
  /** A `refund` is positive when the store reversed it. */
  delta: z.number(),
  reason: z.enum(['purchase', 'boost', 'highlight_date', 'refund']),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const coinsView = pageOf(ledgerEntry).extend({
  coins: z.number(),
  /** How far refunds took the ledger below zero. */
  shortfall: z.number(),
});
export type CoinsView = z.infer<typeof coinsView>;
