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
      return 'common:textRule.textContainsCharacter';
    }
    const length = textLength(text);
    if (min > 0 && BLANK.test(text)) return 'common:textRule.cannotEmpty';
    if (length < min) {
      return {key: 'common:textRule.useAtLeast', values: {min}};
    }
    if (length > max) {
      return {key: 'common:textRule.useAtMost', values: {max}};
    }
    return null;
  };
}

export function countRule({min, max}: Range): Rule<readonly unknown[]> {
  return ({length}) =>
    length >= min && length <= max
      ? null
      : {key: 'common:countRule.chooseFrom', values: {min, max}};
}
