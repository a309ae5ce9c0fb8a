import type {InitOptions, i18n} from 'i18next';
import type demoTexts from '../../locales/en/demo/index.ts';
import type appTexts from '../../locales/en/index.ts';
import type serverTexts from '../../locales/en/server/index.ts';
import {LOCALES} from '../../locales/index.ts';
import type {Gender} from '../catalogue/ids.ts';

export {LOCALES};
export type Language = keyof typeof LOCALES;
export const LANGUAGES = Object.keys(LOCALES) as Language[];

/** The language that a tag or an `Accept-Language` header begins with, or else English. */
export function languageOf(tag: string | undefined): Language {
  return LANGUAGES.find(language => tag?.toLowerCase().startsWith(language)) ?? 'en';
}

type Texts = typeof appTexts & typeof serverTexts & typeof demoTexts;
type WithoutForm<Key> = Key extends `${infer Base}_${'one' | 'other' | 'woman' | 'man'}`
  ? Base
  : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | unknown[]
    ? WithoutForm<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

/** A file in `locales/en`. */
export type Namespace = keyof Texts;
export type KeyIn<N extends Namespace> = Paths<Texts[N]>;
export type TextKey = {[N in Namespace]: `${N}:${KeyIn<N>}`}[Namespace];

/** Fills `{{placeholders}}`. `count` also picks the plural form, and `gender` the gendered one. */
export interface TextValues {
  count?: number;
  gender?: Gender | null;
  [placeholder: string]: string | number | null | undefined;
}

/** Something to say, before it is known in which language. */
export type Wording = TextKey | {readonly key: TextKey; readonly values?: TextValues};

/** Tells what is wrong with a value, or null. The app's forms and the server run the same ones. */
export type Rule<Value> = (value: Value) => Wording | null;

export const I18N_OPTIONS = {
  initAsync: false,
  fallbackLng: false,
  // React and the pages' templates escape text themselves, so this would only garble names.
  interpolation: {escapeValue: false},
} satisfies InitOptions;

export function translate(
  translator: i18n,
  language: Language,
  wording: Wording,
  moreValues?: TextValues,
): string {
  const {key, values} = typeof wording === 'string' ? {key: wording, values: {}} : wording;
  const replace: TextValues = {...values, ...moreValues};
  const context = replace.gender ?? undefined;
  return translator.t(key, {lng: language, count: replace.count, context, replace});
}
