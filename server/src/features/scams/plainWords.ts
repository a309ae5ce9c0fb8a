import {foldText} from '#contract/common/text';

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SPACED_OUT = /\b[a-z0-9](?:[ .\-_*][a-z0-9](?![a-z0-9])){2,}/g;
const DIGIT_FOR_LETTER: Record<string, string> = {0: 'o', 1: 'i', 3: 'e', 4: 'a'};

/** Cyrillic, Greek and small capital letters that pass for Latin ones. */
const LOOK_ALIKES =
  'aаαɑᴀ bвβʙь cсϲᴄ dԁᴅ eеεᴇ gɡɢ hнһʜ iіιıɪ jј kкκᴋ lӏʟ mмμᴍ nηпɴ oоοøᴏ pрρᴘ rʀ sѕꜱ tтτᴛ uυᴜ vν wԝωᴡ xхχ yуγʏ';
const LATIN_FOR = new Map(
  LOOK_ALIKES.split(' ').flatMap(group => [...group].map(letter => [letter, group.charAt(0)])),
);

/** Words worth finding inside a run of spaced-out letters, which shows no word boundaries. */
const DISGUISED_WORDS = new RegExp(
  [
    'blik(?:iem|a)?|kod|przelew|przelej|wyslij|pozycz(?:ysz)?|podaj|pieniadze|pieniedzy|kas[ey]',
    'send|lend|money|cash|gift|cards?|code|bitcoin|crypto|krypto|usdt',
    'whatsapp|telegram|signal|viber|snapchat|instagram',
  ].join('|'),
  'g',
);

/** Lower case, without diacritics, full-width forms, look-alikes or invisible characters. */
export function undisguised(text: string): string {
  return foldText(text.normalize('NFKC').replace(INVISIBLE, '')).replace(
    /[^ -~]/g,
    letter => LATIN_FOR.get(letter) ?? letter,
  );
}

/** The text as its reader takes it: `B L I K`, `b.l.i.k`, `bl1k` and `bliiik` all give `blik`. */
export function plainWords(text: string): string {
  return undisguised(text)
    .replace(/['’`]/g, '')
    .replace(SPACED_OUT, run => run.replace(/[ .\-_*]/g, '').replace(DISGUISED_WORDS, ' $& '))
    .replace(/([a-z])([0134])(?=[a-z])/g, (_, before, digit) => before + DIGIT_FOR_LETTER[digit])
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[ \t]+/g, ' ');
}

/** A pattern for any of the alternatives, as whole words. */
export function anyOf(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}
