export const PLATFORMS = ['ios', 'android'] as const;
export type StorePlatform = (typeof PLATFORMS)[number];

/** Product ids are the same in both stores. Prices are the stores' own. */
export const PLAN_IDS = ['premium_1_month', 'premium_3_months', 'premium_12_months'] as const;
export const PACK_IDS = ['coins_50', 'coins_150', 'coins_400'] as const;
export const PRODUCT_IDS = [...PLAN_IDS, ...PACK_IDS] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type PackId = (typeof PACK_IDS)[number];
export type ProductId = PlanId | PackId;

export const PLAN_MONTHS: Record<PlanId, number> = {
  premium_1_month: 1,
  premium_3_months: 3,
  premium_12_months: 12,
};

export const PACK_COINS: Record<PackId, number> = {coins_50: 50, coins_150: 150, coins_400: 400};

export function isPlan(productId: unknown): productId is PlanId {
  return PLAN_IDS.some(id => id === productId);
}

export function isPack(productId: unknown): productId is PackId {
  return PACK_IDS.some(id => id === productId);
}
