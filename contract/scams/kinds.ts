export const SCAM_WARNINGS = ['blik', 'gift_card', 'crypto', 'money', 'other_app'] as const;
export type ScamWarning = (typeof SCAM_WARNINGS)[number];

export const CONTACT_KINDS = ['link', 'email', 'phone', 'handle'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];
