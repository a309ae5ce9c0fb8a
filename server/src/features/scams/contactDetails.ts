import {CONTACT_KINDS, type ContactKind} from '#contract/scams/kinds';
import {givesHandle} from './handles.ts';
import {undisguised} from './plainWords.ts';

const ENDINGS = [
  'com|net|org|info|biz|xyz|app|site|online|club|shop|vip|icu|dev|io|ly|gg|cc|tk|ml|ga|cf|gq|ws|ai',
  'pl|eu|de|uk|ru|ua|cz|sk|lt|fr|nl|ch|se|ro|cn|ng|tv',
].join('|');
// People often leave out the space after a full stop. So an ending that is also a word counts only
// in lower case, and one that begins many sentences (to, me, co, in) only before a path.
const WORD_ENDING =
  /\w\.(?:top|link|live|love|click|fun|store|space|website|page|pro|bio|date|dating|cam|chat|win|world|life|finance|trade|cash|money)\b/;
const LINKS = [
  /\b(?:https?:\/\/|www\.)\S/,
  new RegExp(`[a-z0-9]\\.(?:${ENDINGS})\\b`),
  /[a-z0-9]\.[a-z]{2,12}\/[a-z0-9@+]/,
  /[a-z0-9] ?(?:[([](?:\.|dot|kropka)[)\]]| dot | kropka | \. ) ?(?:com|net|org|pl|eu|xyz)\b/,
];
const EMAIL =
  /[a-z0-9] ?(?:@|[([](?:at|malpa)[)\]]| malpa ) ?[a-z0-9-]{1,40} ?(?:\.|\(?dot\)?|kropka) ?[a-z]{2,}/g;
const PHONE = /\d(?:[ \-.()]{0,2}\d){8,}/;
const YEAR_OR_DATE = /\b(?:\d{1,2}\.\d{1,2}\.)?(?:19|20)\d\d\b/g;
// Technologies and degrees. None is an address that a member could own.
const DOTTED_NAME =
  /(?<![\w.@-])(?:(?:asp|vb|ado|ml|dot|paint|battle|akka|quartz)\.net|(?:socket|draw)\.io|[a-z0-9]+\.(?:js|ts|jsx|tsx|css)|[bm]\.(?:sc|eng|com|tech|phil|arch|ed|in)|mgr\.inz)\b/g;

/** Whether the text holds a web or mail address, also one written as `example (dot) com`. */
export function containsLink(text: string): boolean {
  const plain = undisguised(text).replace(DOTTED_NAME, 'name');
  return WORD_ENDING.test(text) || LINKS.some(pattern => pattern.test(plain));
}

/** The ways of reaching someone outside the service that the text gives. */
export function contactDetailsIn(text: string): ContactKind[] {
  const plain = undisguised(text);
  const withoutEmail = plain.replace(EMAIL, ' ');
  const hasEmail = withoutEmail !== plain;
  const found: Record<ContactKind, boolean> = {
    link: containsLink(hasEmail ? withoutEmail : text),
    email: hasEmail,
    phone: PHONE.test(plain.replace(YEAR_OR_DATE, 'year')),
    handle: givesHandle(text, withoutEmail),
  };
  return CONTACT_KINDS.filter(kind => found[kind]);
}
