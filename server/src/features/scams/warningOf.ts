import {judge} from './classifier/judge.ts';
import model from './classifier/model.json' with {type: 'json'};
import type {ScamWarning} from '#contract/scams/kinds';

/** Within a conversation's first entries, an invitation to another app comes "at once". */
export const EARLY_MESSAGES = 6;

export interface MessageContext {
  /** How many entries the conversation held before this message. */
  earlierMessages: number;
}

/**
 * What to warn the recipient of, if anything. People may talk about money, so the subject is
 * weighed with who is asked to do what, and why.
 */
export function scamWarningOf(text: string, {earlierMessages}: MessageContext): ScamWarning | null {
  return judge(text, earlierMessages < EARLY_MESSAGES, model);
}
