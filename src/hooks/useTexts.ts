import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {languageOf, type Language, type Wording} from '#contract/common/wording';
import {
  addTexts,
  formatsFor,
  i18n,
  type Formats,
  type Texts,
  type TextValues,
} from '../services/i18n';

export type Translate<Key extends string> = (key: Key, values?: TextValues) => string;

/** Declares a feature's texts in both languages, and returns the hook that reads them. */
export function defineTexts<T extends Texts>(
  namespace: string,
  texts: T,
): () => Translate<keyof T & string> {
  addTexts(namespace, texts);
  return function useTexts() {
    const {t} = useTranslation(namespace, {i18n});
    return useCallback(
      (key: string, values = {}) =>
        t(key, {count: values.count, context: values.gender ?? undefined, replace: values}),
      [t],
    );
  };
}

export function useLanguage(): Language {
  return languageOf(useTranslation(undefined, {i18n}).i18n.language);
}

/** Picks the member's language from a wording in the contract. */
export function useSay(): (wording: Wording) => string {
  const language = useLanguage();
  return useCallback(wording => wording[language], [language]);
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}
