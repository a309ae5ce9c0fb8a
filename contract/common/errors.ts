import * as z from 'zod';
import type {Wording} from './wording.ts';

export interface ErrorKind<Code extends string = string> extends Wording {
  readonly code: Code;
  readonly status: number;
}

export function defineErrors<Code extends string>(
  kinds: Record<Code, Omit<ErrorKind, 'code'>>,
): {[C in Code]: ErrorKind<C>} {
  const entries = Object.entries<Omit<ErrorKind, 'code'>>(kinds);
  return Object.fromEntries(entries.map(([code, kind]) => [code, {code, ...kind}])) as {
    [C in Code]: ErrorKind<C>;
  };
}

/** `message` and `fields` come in the language of the request's `Accept-Language`. */
export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAt: z.iso.datetime().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const commonErrors = defineErrors({
  invalid_input: {
    status: 400,
    en: 'The request could not be read.',
    pl: 'Nie udało się odczytać żądania.',
  },
  invalid_cursor: {
    status: 400,
    en: 'This page of the list is no longer valid. Refresh the list.',
    pl: 'Ta strona listy jest już nieaktualna. Odśwież listę.',
  },
  unauthorized: {status: 401, en: 'Sign in to continue.', pl: 'Zaloguj się, aby kontynuować.'},
  forbidden: {
    status: 403,
    en: 'Only moderators can do this.',
    pl: 'Mogą to zrobić tylko moderatorzy.',
  },
  profile_required: {
    status: 403,
    en: 'Finish your profile first.',
    pl: 'Najpierw dokończ swój profil.',
  },
  premium_required: {status: 403, en: 'This needs Premium.', pl: 'Do tego potrzebujesz Premium.'},
  unavailable: {status: 403, en: 'This member is unavailable.', pl: 'Ta osoba jest niedostępna.'},
  not_found: {status: 404, en: 'We could not find that.', pl: 'Nie udało się tego znaleźć.'},
  too_large: {status: 413, en: 'The request is too large.', pl: 'Żądanie jest za duże.'},
  suspended: {status: 423, en: 'Your account is suspended.', pl: 'Twoje konto jest zawieszone.'},
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Wait a little and try again.',
    pl: 'Zbyt wiele prób. Odczekaj chwilę i spróbuj ponownie.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    pl: 'Coś poszło nie tak po naszej stronie. Spróbuj ponownie.',
  },
  service_unavailable: {
    status: 503,
    en: 'The service is unavailable for a moment. Try again.',
    pl: 'Usługa jest chwilowo niedostępna. Spróbuj ponownie.',
  },
});
