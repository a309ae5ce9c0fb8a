import './pluralRules';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {
  I18N_OPTIONS,
  languageOf,
  LOCALES,
  translate,
  type Language,
  type TextValues,
  type Wording,
} from '#contract/common/wording';
import {deviceLanguage} from '../device';
import {addSlice} from '../store';

const RETRY_MS = 3000;

const choice = addSlice(
  createSlice({
    name: 'language',
    initialState: null as Language | null,
    reducers: {chosen: (_, {payload}: PayloadAction<Language>) => payload},
  }),
  {lifetime: 'device'},
);

export const i18n = i18next.createInstance().use(initReactI18next);
void i18n.init({...I18N_OPTIONS, resources: {}, react: {useSuspense: false}});

export function currentLanguage(): Language {
  return choice.get() ?? deviceLanguage();
}

export function addTexts(language: Language, files: Record<string, object>): void {
  for (const [namespace, texts] of Object.entries(files))
    i18n.addResourceBundle(language, namespace, texts);
}

/** False when the files could not be fetched. */
export async function loadTexts(language: Language): Promise<boolean> {
  const texts = await LOCALES[language].load().catch(() => null);
  if (texts) addTexts(language, texts.default);
  return texts !== null;
}

/** Loads the current language, and no other, then shows the app in it. */
export async function loadLanguage(): Promise<void> {
  const language = currentLanguage();
  const loaded = await loadTexts(language);
  if (!loaded) await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
  if (!loaded || language !== currentLanguage()) return loadLanguage();
  await i18n.changeLanguage(language);
}

choice.watch(currentLanguage, () => void loadLanguage());

/** Until this is called, the app follows the device's language. */
export function chooseLanguage(language: Language): void {
  choice.actions.chosen(language);
}

/** For code outside React. Components use `useSay`, which follows a change of language. */
export function say(wording: Wording, values?: TextValues): string {
  return translate(i18n, languageOf(i18n.language), wording, values);
}
