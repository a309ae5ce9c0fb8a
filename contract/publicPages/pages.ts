import type {Language} from '../common/wording.ts';

/** The pages that anyone can read without the app or an account. */
export const PUBLIC_PAGES = [
  'privacy',
  'terms',
  'safety',
  'ranking',
  'contact',
  'report',
  'delete-account',
] as const;
export type PublicPage = (typeof PUBLIC_PAGES)[number];

export function publicPagePath(page: PublicPage, language?: Language): string {
  return `/legal/${page}${language ? `?lang=${language}` : ''}`;
}
