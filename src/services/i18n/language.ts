import './pluralRules';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Language, Wording} from '#contract/common/wording';
import {deviceLanguage} from '../device';
import {addSlice} from '../store';

const choice = addSlice(
  createSlice({
    name: 'language',
    initialState: null as Language | null,
    reducers: {chosen: (_, {payload}: PayloadAction<Language>) => payload},
  }),
  {lifetime: 'device'},
);

export const i18n = i18next.createInstance().use(initReactI18next);

export function currentLanguage(): Language {
  return choice.get() ?? deviceLanguage();
}

void i18n.init({
  lng: currentLanguage(),
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  // React never treats text as markup, so escaping would only garble names.
  interpolation: {escapeValue: false},
  react: {useSuspense: false},
});

choice.watch(currentLanguage, language => void i18n.changeLanguage(language));

/** Until this is called, the app follows the device's language. */
export function chooseLanguage(language: Language): void {
  choice.actions.chosen(language);
}

/** For code outside React. Components use `useSay`, which follows a change of language. */
export function say(wording: Wording): string {
  return wording[currentLanguage()];
}
