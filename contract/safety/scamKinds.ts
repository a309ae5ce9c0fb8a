// Apart from `scam.ts`, so that the app does not load the word lists and weights.
export const SCAM_WARNINGS = ['blik', 'gift_card', 'crypto', 'money', 'other_app'] as const;
export type ScamWarning = (typeof SCAM_WARNINGS)[number];
