import {plainWords} from '../../scams/index.ts';
import {ABUSIVE, INNOCENT} from './lexicon.ts';

/** What else is typed for a letter, beyond what `plainWords` undoes. */
const STAND_INS: Record<string, string> = {a: '@', k: 'q', l: 'i', u: 'v', w: 'v'};
const WITHIN_WORD = '[._-]?';
const BETWEEN_WORDS = '[\\s._-]{1,3}';
const LETTER = '[\\p{L}\\p{N}]';

/** Any character may be doubled, and any but the first masked: `fuuck`, `f*ck`, `f.uck`. */
function spelled(word: string): string {
  const characters = Array.from(word, (character, at) => {
    const own = /[a-z]/.test(character)
      ? character
      : `\\u{${character.codePointAt(0)?.toString(16)}}`;
    return `[${own}${STAND_INS[character] ?? ''}${at > 0 ? '*#' : ''}]`;
  });
  // A doubled letter is not doubled again, so that a text can match in few ways.
  return characters
    .map((one, at) => (one === characters[at + 1] ? one : `${one}{1,2}`))
    .join(WITHIN_WORD);
}

function patternOf(entry: string): string {
  return entry
    .split(' ')
    .map(word => (word.endsWith('~') ? `${spelled(word.slice(0, -1))}[a-z]*` : spelled(word)))
    .join(BETWEEN_WORDS);
}

function wholeWords(patterns: string[], flags = ''): RegExp {
  return new RegExp(`(?<!${LETTER})(?:${patterns.join('|')})(?!${LETTER})`, `u${flags}`);
}

const anyEntry = (entries: string[]) => `(?:${entries.map(patternOf).join('|')})`;
const abusive = wholeWords(ABUSIVE.map(places => places.map(anyEntry).join(BETWEEN_WORDS)));
const innocent = wholeWords(INNOCENT.map(patternOf), 'g');
/** Spaced-out letters show no word boundaries, so these are looked for anywhere among them. */
const insideRuns = new RegExp(
  ABUSIVE.flatMap(places => (places.length === 1 ? places.flat() : []))
    .filter(entry => /^[a-z]{4,}~?$/.test(entry))
    .map(entry => entry.replace('~', '[a-z]*'))
    .join('|'),
  'g',
);

// Two of a stretched letter are kept, since `boooobs` is not `bobs`.
const asRead = (text: string) => plainWords(text.replace(/(.)\1{2,}/giu, '$1$1'), insideRuns);
// A row of asterisks is no stretched letter: it counts the letters that it hides.
const readings = (text: string) => [asRead(text), plainWords(text, insideRuns)];

/** Whether a text holds sexual or insulting words, in Polish or English. */
export function isAbusive(text: string): boolean {
  return readings(text).some(reading => abusive.test(reading.replace(innocent, ' ')));
}

const SHORTEST_STEM = 4;

/** A member's own word also stands for its longer forms, as Polish needs: `kotk` + `a`, `u`, `iem`. */
function ownPattern(word: string): string {
  const stem = word.replace(/(?<=[a-z]{4})[aeiouy]$/, '');
  const hasEndings = stem.length >= SHORTEST_STEM && /[a-z]$/.test(stem);
  return stem.split(' ').map(spelled).join(BETWEEN_WORDS) + (hasEndings ? '[a-z]{0,3}' : '');
}

/** Whether a text holds one of a member's own words, phrases or emoji, through the same disguises. */
export function containsAnyOf(text: string, words: readonly string[]): boolean {
  const read = readings(text);
  return words
    .map(word => asRead(word).trim())
    .some(word => {
      if (!/^[a-z0-9 ]+$/.test(word)) return word !== '' && read.some(one => one.includes(word));
      const pattern = wholeWords([ownPattern(word)]);
      return read.some(one => pattern.test(one));
    });
}
