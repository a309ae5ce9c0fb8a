import {foldText, withoutInvisible} from '#contract/common/text';

const SPACED_OUT = /\b[a-z0-9](?:[ .\-_*][a-z0-9](?![a-z0-9])){2,}/g;
// prettier-ignore
const LETTER_FOR: Record<string, string> = {0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', $: 's', '@': 'a', '!': 'i'};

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
    'whatsapp|telegram|signal|viber|snapchat|instagram|onlyfans',
  ].join('|'),
  'g',
);

const folded = (text: string) => foldText(withoutInvisible(text.normalize('NFKC')));
const inLatin = (text: string) =>
  text.replace(/[^ -~]/g, letter => LATIN_FOR.get(letter) ?? letter);

/** Lower case, without diacritics, full-width forms, look-alikes or invisible characters. */
export function undisguised(text: string): string {
  return inLatin(folded(text));
}

const CYRILLIC_WORD = /^[а-яієґ]+$/;
const NO_LOOK_ALIKE = /[бгґджзилфцчшщъыэєюя]/;

/** The same, except that in Ukrainian or Russian a Cyrillic word is no disguise. */
export function undisguisedKeepingCyrillic(text: string): string {
  const plain = folded(text);
  if (!NO_LOOK_ALIKE.test(plain)) return inLatin(plain);
  return plain.replace(/\p{L}+/gu, word => (CYRILLIC_WORD.test(word) ? word : inLatin(word)));
}

/** `5n4pch4t` gives `snapchat`. Figures that stand apart from letters are left alone. */
export function withoutLetterSigns(text: string): string {
  return text.replace(/[a-z0-9$]+(?:[@!][a-z0-9$]+)*/g, word =>
    /[a-z]/.test(word) ? word.replace(/[^a-z]/g, sign => LETTER_FOR[sign] ?? sign) : word,
  );
}

/** The text as its reader takes it: `B L I K`, `b.l.i.k`, `bl1k` and `bliiik` all give `blik`. */
export function plainWords(text: string, insideRuns = DISGUISED_WORDS): string {
  const joined = undisguised(text)
    .replace(/['’`]/g, '')
    .replace(SPACED_OUT, run => run.replace(/[ .\-_*]/g, '').replace(insideRuns, ' $& '));
  return withoutLetterSigns(joined)
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[ \t]+/g, ' ');
}

/** A pattern for any of the alternatives, as whole words. */
export function anyOf(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}
