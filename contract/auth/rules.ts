import {regexes} from 'zod';
import type {Rule} from '../common/wording.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const EMAIL_MAX_LENGTH = 254;

export function cleanEmail(email: string): string {
  return email.trim().toLowerCase();
}

export const emailRule: Rule<string> = email =>
  email.length <= EMAIL_MAX_LENGTH && regexes.email.test(cleanEmail(email))
    ? null
    : {
        en: 'Enter an e-mail address, such as name@example.com.',
        pl: 'Wpisz adres e-mail, np. imie@example.com.',
      };

/** Codes are often pasted or typed in two groups. */
export function cleanCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export const codeRule: Rule<string> = code =>
  new RegExp(`^\\d{${CODE_LENGTH}}$`).test(cleanCode(code))
    ? null
    : {
        en: `Enter the ${CODE_LENGTH} digits from the e-mail.`,
        pl: `Wpisz ${CODE_LENGTH} cyfr z wiadomości e-mail.`,
      };
