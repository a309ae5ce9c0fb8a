import type {Rule} from './wording.ts';

export interface Range {
  readonly min: number;
  readonly max: number;
}

export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Code points after trimming and NFC, which is how every limit counts. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Lower case without diacritics, for comparing what people type. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

// PostgreSQL cannot store NUL, and a lone surrogate would be silently replaced.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

// White space, and the characters that draw nothing but survive trimming.
const BLANK = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164]*$/;

export function textRule({min, max}: Range): Rule<string> {
  return text => {
    if (UNSTORABLE.test(text)) {
      return {
        en: 'This text contains a character that cannot be saved.',
        pl: 'Ten tekst zawiera znak, którego nie da się zapisać.',
      };
    }
    const length = textLength(text);
    if (min > 0 && BLANK.test(text))
      return {en: 'This cannot be empty.', pl: 'To pole nie może być puste.'};
    if (length < min) {
      return {
        en: `Use at least ${min} characters.`,
        pl: `Za krótko. Minimalna liczba znaków: ${min}.`,
      };
    }
    if (length > max) {
      return {
        en: `Use at most ${max} characters.`,
        pl: `Za długo. Maksymalna liczba znaków: ${max}.`,
      };
    }
    return null;
  };
}

export function countRule({min, max}: Range): Rule<readonly unknown[]> {
  return ({length}) =>
    length >= min && length <= max
      ? null
      : {en: `Choose from ${min} to ${max}.`, pl: `Wybierz od ${min} do ${max}.`};
}
