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
    : 'auth:emailRule.enterEMail';

/** Codes are often pasted or typed in two groups. */
export function cleanCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export const codeRule: Rule<string> = code =>
  new RegExp(`^\\d{${CODE_LENGTH}}$`).test(cleanCode(code))
    ? null
    : {key: 'auth:codeRule.enterDigitsFrom', values: {codeLength: CODE_LENGTH}};
