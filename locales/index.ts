/** The one list of languages. `locale` says how dates and numbers are written. */
export const LOCALES = {
  pl: {name: 'Polski', locale: 'pl-PL', load: () => import('./pl/index.ts')},
  en: {name: 'English', locale: 'en-GB', load: () => import('./en/index.ts')},
};
