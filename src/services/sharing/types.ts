/**
 * A phone opens its share sheet. A browser copies the link, which the screen should then say;
 * `unavailable` means that it refused to.
 */
export type ShareLink = (link: {
  url: string;
  message: string;
}) => Promise<'shared' | 'copied' | 'cancelled' | 'unavailable'>;
