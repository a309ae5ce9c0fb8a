import {LANGUAGES, type Language} from '#contract/common/wording';
import {say} from '../../services/say.ts';
import type {Notification} from '../signals.ts';

/** Stands for a member's name until the notification is sent. */
const NAME = '{name}';

/** Worded when queued, since a later release may send it. */
export type Sentences = Record<Language, string>;

/** A notification as its job holds it. */
export interface Request extends Omit<Notification, 'key' | 'text' | 'values'> {
  text: Sentences;
  keyHash: string;
  requestId: string;
  requestedAt: number;
}

export function sentencesOf({text, values}: Pick<Notification, 'text' | 'values'>): Sentences {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, say(text, language, {...values?.(language), name: NAME})]),
  ) as Sentences;
}

export function withName(sentence: string, name: string): string {
  return sentence.replaceAll(NAME, () => name);
}
