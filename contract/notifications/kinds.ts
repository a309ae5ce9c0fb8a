export const NOTIFICATION_KINDS = [
  'messages',
  'likes',
  'newMatches',
  'dates',
  'friends',
  'matches',
  'reviews',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
