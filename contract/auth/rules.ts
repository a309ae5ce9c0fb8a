import punycode from 'punycode/punycode.js';
import {regexes} from 'zod';
import type {Rule} from '../common/wording.ts';

export const CODE_LENGTH = 6;
export const LINK_CODE_LENGTH = 40;
export const LINK_LIFETIME_HOURS = 2;
export const CODE_LIFETIME_MINUTES = 10;
const EMAIL_MAX_LENGTH = 254;

/** Drops what copying adds unseen, such as direction marks, and narrows full-width characters. */
function asSeen(pasted: string): string {
  return pasted
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .trim()
    .toLowerCase();
}

/** The address as mail servers write it, from however it was typed or pasted. */
export function cleanEmail(typed: string): string {
  const text = asSeen(typed);
  const address = (/<([^<>]*)>$/.exec(text)?.[1] ?? text)
    .trim()
    .replace(/^mailto:/, '')
    .replace(/[‘’ʼ]/g, "'");
  // The conversion drops whatever follows a second @, and is slow on long text.
  const convertible = address.length <= EMAIL_MAX_LENGTH && address.split('@').length === 2;
  return convertible ? punycode.toASCII(address) : address;
}

/** The address as its owner writes it: `ola@żółw.example`. */
export function readableEmail(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    return email;
  }
}

export const emailRule: Rule<string> = typed => {
  const email = cleanEmail(typed);
  return email.length <= EMAIL_MAX_LENGTH && regexes.email.test(email)
    ? null
    : 'auth:emailRule.enterEMail';
};

const LINK_CODE = `[\\da-f]{${LINK_CODE_LENGTH}}`;

/** Codes are often pasted or typed in two groups. The whole mailed link may be pasted too. */
export function cleanCode(typed: string): string {
  const text = asSeen(typed).replace(/[\s\p{Dash}]/gu, '');
  return new RegExp(`/(${LINK_CODE})/`).exec(text)?.[1] ?? text;
}

export const codeRule: Rule<string> = code =>
  new RegExp(`^(\\d{${CODE_LENGTH}}|${LINK_CODE})$`).test(cleanCode(code))
    ? null
    : {key: 'auth:codeRule.enterDigitsFrom', values: {codeLength: CODE_LENGTH}};
