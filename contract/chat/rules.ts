import {foldText, type Range} from '../common/text.ts';

export const MESSAGE_LENGTH: Range = {min: 1, max: 1000};
export const NEW_CONVERSATIONS_PER_DAY = 30;
export const MESSAGES_PER_PAGE = 40;
export const CONVERSATIONS_PER_PAGE = 20;

/** Older messages are asked for by number, so an app can page on from whatever it has cached. */
export function cursorBefore(seq: number): string {
  return String(seq);
}

const ENDINGS = 'com|net|org|info|biz|io|app|xyz|site|online|link|top|shop|club|eu|pl|ru|ua|uk|de';
const LINK = new RegExp(
  [
    '[a-z]://',
    '\\bwww\\.',
    `[a-z0-9]\\.(?:${ENDINGS})\\b`,
    // Any ending counts before a path. Alone, "to" or "me" is just a missing space after a full stop.
    '[a-z0-9]\\.[a-z]{2,10}/[^\\s]',
    `[a-z0-9] ?[([] ?(?:\\.|dot|kropka) ?[)\\]] ?[a-z]{2}`,
    `[a-z0-9] (?:dot|kropka) (?:${ENDINGS})\\b`,
  ].join('|'),
);

export function containsLink(text: string): boolean {
  const plain = foldText(text.normalize('NFKC')).replace(/[\u00ad\u200b-\u200f\u2060]/g, '');
  return LINK.test(plain.replace(/\u3002/g, '.'));
}
