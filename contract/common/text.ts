import type {Rule} from './wording.ts';

export interface Range {
  readonly min: number;
  readonly max: number;
}

// What draws nothing by itself. Unicode puts the empty Braille cell in no such class. NUL is left
// out, so that it is refused as what it is.
const DRAWN = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]|\0/u;
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Trimmed and in NFC. Text that draws nothing is empty. */
export function cleanText(text: string): string {
  return DRAWN.test(text) ? text.normalize('NFC').trim() : '';
}

/** The text without its joiners, fillers, selectors and direction marks. */
export function withoutInvisible(text: string): string {
  return text.replace(IGNORABLE, '');
}

/** Code points after trimming and NFC, which is how every limit counts. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const LINES_MAX = 40;

function withFewLines(text: string): string {
  if (!LINE_BREAK.test(text)) return text;
  const lines = text
    .split(LINE_BREAK)
    .map(line => (DRAWN.test(line) ? line : ''))
    // The first and the last may continue a neighbouring piece of text, so they are no empty lines.
    .filter(
      (line, at, all) => line !== '' || at <= 1 || at === all.length - 1 || all[at - 1] !== '',
    );
  const overflow = lines.splice(LINES_MAX).filter(Boolean);
  return [lines.join('\n'), ...overflow].join(' ');
}

// An invisible character between two marks does not stop them piling up on one letter.
const PILE = /[\p{Mn}\p{Me}\p{Default_Ignorable_Code_Point}]{3,}/gu;
const SHARED_ACCENT = /\p{Script=Inherited}/u;
/** Vietnamese and Arabic need two of the marks that scripts share; Hebrew and Tibetan four. */
const PILE_MAX = {sharedAccents: 2, marks: 4};

function lowered(pile: string): string {
  const marks = new Set<string>();
  return Array.from(pile)
    .filter(character => {
      if (withoutInvisible(character) === '') return true;
      const most = SHARED_ACCENT.test(character) ? PILE_MAX.sharedAccents : PILE_MAX.marks;
      return marks.size < most && !marks.has(character) && marks.add(character);
    })
    .join('');
}

/**
 * Text as it is shown, whenever it was stored: with one empty line in a row, lines past the limit
 * run together, and no more marks on a letter than real writing has.
 */
export function legibleText(text: string): string {
  return withFewLines(text).replace(PILE, lowered);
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

export function textRule({min, max}: Range): Rule<string> {
  return text => {
    if (UNSTORABLE.test(text)) {
      return 'common:textRule.textContainsCharacter';
    }
    const length = textLength(text);
    if (min > 0 && length === 0) return 'common:textRule.cannotEmpty';
    if (textLength(withoutInvisible(text)) < min) {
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
