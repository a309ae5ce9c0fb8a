import type {Range} from '../common/text.ts';

export const MESSAGE_LENGTH: Range = {min: 1, max: 1000};
export const NEW_CONVERSATIONS_PER_DAY = 30;
/** Two a second, which nobody types for a whole minute. */
export const MESSAGES_PER_MINUTE = 120;
export const MESSAGES_PER_PAGE = 40;
/** For scrolling back, where each page that arrives makes the list lay itself out again. */
export const MOST_MESSAGES_PER_PAGE = 200;
export const CONVERSATIONS_PER_PAGE = 15;

export const FOLDERS = ['inbox', 'requests', 'archive'] as const;
export type Folder = (typeof FOLDERS)[number];

/** Older messages are asked for by number, so an app can page on from whatever it has cached. */
export function cursorBefore(seq: number): string {
  return String(seq);
}
