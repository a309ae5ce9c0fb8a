import type {Gender} from '#contract/catalogue/ids';
import {LANGUAGES} from '#contract/common/wording';
import {i18n} from './language';

/** `other` serves nonbinary members and those whose gender is not known. */
type Gendered = {woman: string; man: string; other: string};

interface Entry {
  en: string | Gendered | {one: string; other: string};
  pl: string | Gendered | {one: string; few: string; many: string};
}

export type Texts = Record<string, Entry>;

/** Fills `{{placeholders}}`. `count` also picks the plural form, and `gender` the gendered one. */
export interface TextValues {
  count?: number;
  gender?: Gender | null;
  [placeholder: string]: string | number | null | undefined;
}

/** i18next's keys: a suffix for each form, and the bare key as the form of last resort. */
function resourcesOf(key: string, forms: Entry['en' | 'pl']): [string, string][] {
  if (typeof forms === 'string') return [[key, forms]];
  return Object.entries(forms).map(([form, text]) => [
    form === 'other' ? key : `${key}_${form}`,
    text,
  ]);
}

export function addTexts(namespace: string, texts: Texts): void {
  for (const language of LANGUAGES) {
    const resources = Object.entries(texts).flatMap(([key, entry]) =>
      resourcesOf(key, entry[language]),
    );
    i18n.addResourceBundle(language, namespace, Object.fromEntries(resources));
  }
}
