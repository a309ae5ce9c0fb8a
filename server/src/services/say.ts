import i18next, {type Resource} from 'i18next';
import {
  I18N_OPTIONS,
  LANGUAGES,
  LOCALES,
  translate,
  type Language,
  type TextKey,
  type TextValues,
  type Wording,
} from '#contract/common/wording';

const resources: Resource = {};
for (const language of LANGUAGES) {
  const shared = await LOCALES[language].load();
  const own = (await import(`../../../locales/${language}/server/index.ts`)) as {default: object};
  resources[language] = {...shared.default, ...own.default};
}

const translator = i18next.createInstance();
await translator.init({...I18N_OPTIONS, resources});

/** A function is for a text with a part that itself depends on the language, such as a date. */
export type Saying = Wording | ((language: Language) => string);

export function say(saying: Saying, language: Language, values?: TextValues): string {
  return typeof saying === 'function'
    ? saying(language)
    : translate(translator, language, saying, values);
}

export interface Section {
  heading: string;
  paragraphs: string[];
}

/** A whole document, which its resource file holds as a list of sections. */
export function saySections(key: TextKey, language: Language, values: TextValues): Section[] {
  return translator.t(key, {lng: language, replace: values, returnObjects: true}) as Section[];
}
