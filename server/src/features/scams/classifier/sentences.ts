import {undisguisedKeepingCyrillic} from '../plainWords.ts';

/** Figures and addresses matter by their kind alone. The first pattern to match takes the text. */
const MARKS: [RegExp, string][] = [
  [
    /(?:\+|\b)\d(?:[ -]?\d){8,25}|(?:^|\s)@\w{3,}|\b\w+@\w+\.\w+|\b[a-z]{3,}_\w+|\b(?:t|wa)\.me\b/g,
    '#address',
  ],
  [/\b\d+ ?(?:%|percent|procent)/g, '#percent'],
  [/[$€£] ?\d+(?:[,.]\d+)?k?\b|\b\d+(?:[,.]\d+)? ?(?:[$€£]|(?:k|tys|zl|pln|usd|eur)\b)/g, '#sum'],
  [
    /\b\d\d?:\d\d\b|\b(?:at|o|about|kolo) [012]?\d\b|\b\d+ ?(?:хв|мин|год|час|дн|рок|лет|км|кг|метр)[а-яіє]*|\b\d+ ?(?:min|se[ck]|hour|godz|day|dni|year|lat|km|kg|cm|[ap]m\b)[a-z]*/g,
    '#measure',
  ],
  // A figure before a noun counts things. One that stands alone, too large for an hour, is often a sum.
  [
    /\b(?:[3-9]\d|\d{3,5})\b(?! (?!(?:for|to|on|in|by|and|or|so|until|till|is|would|will|right|now|today|tonight|tomorrow|short|down|more|from|please|pls|first|upfront|i|a|na|do|za|to|bo|dzis|teraz|prosze|blik\w*|wystarcz\w*)\b)[a-z])/g,
    '#number',
  ],
];

/** A capital I passes for a small L, and the other way round. The lexicon reads 1 as either. */
const I_OR_L = /([a-z])I|\b([A-Z]{2,})l(?=[A-Z])/g;
/** A stop after a lone letter is more likely part of `b. l. i. k.` */
const SENTENCE_END = /([a-z0-9]{2} ?[.!?]+|[^a-z0-9.!?][.!?]+)(?=\s)/g;
const CLAUSE_BREAK = /([a-zа-яіє0-9]{2})(?:[,;:]| [-–—]) /g;
const WORD = /[#$@]?[a-z0-9]+(?:[@$!|]+[a-z0-9]+)*|[а-яієґ]+|[?^]/g;

/** The words of each sentence, in the form that the word lists use. */
export function sentencesOf(text: string): string[][] {
  const plain = undisguisedKeepingCyrillic(text.replace(I_OR_L, '$1$2|').replace(/['’ʼ`#^]/g, ''));
  return MARKS.reduce((marked, [pattern, mark]) => marked.replace(pattern, ` ${mark}`), plain)
    .replace(SENTENCE_END, '$1\n')
    .replace(CLAUSE_BREAK, '$1 ^ ')
    .split('\n')
    .map(sentence => ['^', ...(sentence.match(WORD) ?? [])])
    .filter(words => words.length > 1);
}
