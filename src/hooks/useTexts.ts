import {useCallback, useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {townLabel} from '#contract/catalogue/townLabels';
import {
  languageOf,
  LANGUAGES,
  translate,
  type KeyIn,
  type Language,
  type Namespace,
  type TextKey,
  type TextValues,
  type Wording,
} from '#contract/common/wording';
import {formatsFor, i18n, loadTexts, type Formats} from '../services/i18n';

type Say = (wording: Wording, values?: TextValues) => string;
type Translate<N extends Namespace> = (key: KeyIn<N>, values?: TextValues) => string;

export function useLanguage(): Language {
  return languageOf(useTranslation(undefined, {i18n}).i18n.language);
}

/** Says any text by its full key, such as `catalogue:value.love`. `gender` is its subject's. */
export function useSay(gender?: TextValues['gender']): Say {
  const language = useLanguage();
  return useCallback(
    (wording, values) => translate(i18n, language, wording, {gender, ...values}),
    [language, gender],
  );
}

/** For searching by a name in any language. The others are loaded only once they are `needed`. */
export function useTranslations(needed: boolean): (wording: Wording) => string[] {
  const [, rerender] = useReducer((loads: number) => loads + 1, 0);
  useEffect(() => {
    if (needed) void Promise.all(LANGUAGES.map(loadTexts)).then(rerender);
  }, [needed]);
  const loaded = LANGUAGES.filter(language => i18n.hasResourceBundle(language, 'common'));
  return wording => loaded.map(language => translate(i18n, language, wording));
}

/** Reads one resource file, by the keys within it. */
export function useTexts<N extends Namespace>(namespace: N): Translate<N> {
  const say = useSay();
  return useCallback(
    (key, values) => say(`${namespace}:${key as string}` as TextKey, values),
    [say, namespace],
  );
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}

/** Gives a town's name in the member's language. */
export function useTownName(): (name: string) => string {
  const language = useLanguage();
  return name => townLabel(name, language);
}
