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

/** What was queued before a language was added is said in English. */
export function sentenceIn(language: Language, sentences: Sentences, name: string): string {
  return sentences[language in sentences ? language : 'en'].replaceAll(NAME, () => name);
}
