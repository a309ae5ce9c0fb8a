import type {Language, Wording} from '../common/wording.ts';

/** The pages that anyone can read without the app or an account. */
export const PUBLIC_PAGES = {
  privacy: {en: 'Privacy', pl: 'Prywatność'},
  terms: {en: 'Terms', pl: 'Regulamin'},
  safety: {en: 'Safety standards', pl: 'Zasady bezpieczeństwa'},
  ranking: {en: 'How matching works', pl: 'Jak działa dopasowanie'},
  contact: {en: 'Contact', pl: 'Kontakt'},
  report: {en: 'Report content', pl: 'Zgłoś treść'},
  'delete-account': {en: 'Delete your account', pl: 'Usuń konto'},
} satisfies Record<string, Wording>;
export type PublicPage = keyof typeof PUBLIC_PAGES;

export function publicPagePath(page: PublicPage, language?: Language): string {
  return `/legal/${page}${language ? `?lang=${language}` : ''}`;
}
