import type {Range} from '../common/text.ts';

/** Texts and date proposals that a sender can write before the request is accepted. */
export const ENTRIES_PER_REQUEST = 3;
/** The rest are one tap away, so that requests never bury conversations. */
export const REQUESTS_IN_INBOX = 1;
/** The heading says "99+" from here on. */
export const REQUESTS_COUNTED = 100;

export const HIDDEN_WORDS: Range = {min: 0, max: 50};
export const HIDDEN_WORD_LENGTH: Range = {min: 1, max: 40};

/** The limits that a member can put on first contact. Matches and friends pass both. */
export const CONTACT_LIMITS = ['verified_only', 'matches_only'] as const;
export type ContactLimit = (typeof CONTACT_LIMITS)[number];
export const FIRST_CONTACT = ['anyone', ...CONTACT_LIMITS] as const;
