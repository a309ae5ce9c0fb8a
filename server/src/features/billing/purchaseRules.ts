import {PACK_COINS} from '#contract/billing/products';
import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {
  PurchaseState,
  PurchaseStatus,
  StoreNotification,
} from '../../services/stores/types.ts';

/** `replaced`: a change of plan on Google Play carried it over to a new purchase. */
export type PurchaseStanding = PurchaseStatus | 'replaced';

export const PAID_UP = ['active', 'grace'] as const satisfies PurchaseStanding[];

export function isPaidUp(standing: PurchaseStanding): boolean {
  return PAID_UP.some(paid => paid === standing);
}

/** The coins that the owner should hold for this purchase, all refunds taken off. */
export function coinsWorth(state: PurchaseState, standing: PurchaseStanding): number {
  if (state.kind !== 'coins' || standing !== 'active') return 0;
  // Rounding first keeps a fraction such as 0.58 × 50 from falling just short of a whole coin.
  return Math.floor(Math.round(PACK_COINS[state.productId] * state.packs * 1e6) / 1e6);
}

/**
 * The purchase's current order, if Google Play has voided it. Play may go on calling such a purchase
 * active, so the fact is remembered until a renewal brings a new order.
 */
export function voidedOrderOf(
  state: PurchaseState,
  news: StoreNotification['voided'],
  remembered: string | null,
): string | null {
  const current = state.orderId ?? '';
  const voidedNow = news && (state.kind === 'coins' || (news.orderId ?? current) === current);
  return voidedNow || remembered === current ? current : null;
}

export interface Claims {
  /** The account that has it now. */
  holder: string | null;
  /** When the holder's Premium from it ends; null once the store has stopped it. */
  heldUntil: Date | null;
  /** Whether anyone ever had it, the holder or an account since deleted. */
  granted: boolean;
  /** What became of the account that the transaction names. */
  named: 'nobody' | 'exists' | 'deleted' | 'unknown';
  /** The account whose subscription it carries on, after a change of plan on Google Play. */
  continues: string | null;
  /** Who presented the transaction; null for a notification. */
  claimant: string | null;
}

/** The one account that a purchase counts for. */
export function ownerOf(state: PurchaseState, claims: Claims): string | null {
  const {holder, heldUntil, granted, named, continues, claimant} = claims;
  if (holder) {
    // Apple keeps one id for a customer's subscription for ever. Buying it afresh from another
    // account, after it lapsed, is a new purchase and must reach the account that paid.
    const boughtAt = state.kind === 'subscription' ? state.boughtAt : null;
    const boughtAfresh = boughtAt !== null && (heldUntil === null || boughtAt >= heldUntil);
    return boughtAfresh && named === 'exists' ? state.accountId : holder;
  }
  if (continues) return continues;
  if (state.kind === 'coins' && (granted || named === 'deleted')) return null;
  if (named === 'exists') return state.accountId;
  return named === 'unknown' && !granted ? null : claimant;
}

export function owesAcknowledgement(
  {acknowledged}: PurchaseState,
  standing: PurchaseStanding,
): boolean {
  return !acknowledged && isPaidUp(standing);
}

/** Google Play stops answering about a subscription sixty days after it ends. */
const FOLLOW_AFTER_END_MS = 59 * DAY_MS;

/** When to ask the store again unprompted, in case its notification never comes. */
export function nextCheck(
  state: PurchaseState,
  {standing, owned}: {standing: PurchaseStanding; owned: boolean},
  now: Date,
): Date | null {
  const after = (delay: number) => later(now, delay);
  if (standing === 'pending' || (owned && owesAcknowledgement(state, standing))) {
    return after(HOUR_MS);
  }
  if (!owned || state.kind === 'coins' || standing === 'replaced' || !state.expiresAt) return null;
  const left = state.expiresAt.getTime() - now.getTime();
  if (isPaidUp(standing)) return after(left > 0 ? Math.min(left, 7 * DAY_MS) : HOUR_MS);
  // A pause may outlast that, and then resumes by itself.
  return standing === 'paused' || -left < FOLLOW_AFTER_END_MS ? after(DAY_MS) : null;
}
