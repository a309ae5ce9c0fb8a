/**
 * A phone opens its share sheet. A browser copies the link, which the screen should then say;
 * `unavailable` means that either of them refused.
 */
export type ShareLink = (link: {
  url: string;
  message: string;
}) => Promise<'shared' | 'copied' | 'cancelled' | 'unavailable'>;
