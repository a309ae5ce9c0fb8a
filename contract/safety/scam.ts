import {contactDetailsIn, OTHER_APPS} from './contactDetails.ts';
import {plainWords} from './plainWords.ts';
import * as phrases from './scamPhrases.ts';

export const SCAM_WARNINGS = ['blik', 'gift_card', 'crypto', 'money', 'other_app'] as const;
export type ScamWarning = (typeof SCAM_WARNINGS)[number];

/** Within a conversation's first entries, an invitation to another app comes "at once". */
export const EARLY_MESSAGES = 6;

export interface MessageContext {
  /** How many entries the conversation held before this message. */
  earlierMessages: number;
}

function paymentRequestIn(sentence: string, message: string): ScamWarning | null {
  const says = (pattern: RegExp) => pattern.test(sentence);
  const asks = says(phrases.HAND_OVER);
  // The story, the sum and the request are often separate sentences.
  const appeals = phrases.APPEAL.test(message) || phrases.HAND_OVER.test(message);
  const hasPretext = phrases.PRETEXT.test(message);
  const needs = says(phrases.IN_NEED);
  const wants = asks || needs || (appeals && hasPretext);

  if (says(phrases.BLIK) && (wants || appeals || says(phrases.READERS_BLIK))) return 'blik';
  if (says(phrases.BANK_CODE) && (wants || appeals)) return 'blik';
  if (says(phrases.GIFT_CARD) && (wants || says(phrases.APPEAL))) return 'gift_card';
  if (says(phrases.CRYPTO) && (asks || phrases.INVESTMENT_PITCH.test(message))) return 'crypto';
  if (says(phrases.MONEY_REQUEST) || (says(phrases.EXPENSE) && appeals)) return 'money';

  if (!says(phrases.MONEY) && !says(phrases.CURRENCY_SIGN)) return null;
  const points = [needs, appeals, hasPretext].filter(Boolean).length;
  return asks || points >= 2 || phrases.PAY_FOR_ME.test(message) ? 'money' : null;
}

function pushesToAnotherApp(text: string, message: string, isEarly: boolean): boolean {
  if (!OTHER_APPS.test(message)) return false;
  if (phrases.LEAVING_HERE.test(message)) return true;
  const givesContact = contactDetailsIn(text).some(kind => kind !== 'handle') || /@\w/.test(text);
  return isEarly && (phrases.MOVE_THERE.test(message) || givesContact);
}

/**
 * What to warn the recipient of, if anything. A subject alone is never enough: people may talk
 * about money, so the message has to ask the reader for it.
 */
export function scamWarningOf(text: string, {earlierMessages}: MessageContext): ScamWarning | null {
  const message = plainWords(text);
  const requests = message
    .split(/[.!?]+(?:\s|$)|\n/)
    .filter(sentence => !phrases.HARMLESS.test(sentence))
    .map(sentence => paymentRequestIn(sentence.trim(), message));
  const request = SCAM_WARNINGS.find(warning => requests.includes(warning));
  if (request) return request;
  return pushesToAnotherApp(text, message, earlierMessages < EARLY_MESSAGES) ? 'other_app' : null;
}
