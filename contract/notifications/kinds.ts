export const NOTIFICATION_KINDS = [
  'messages',
  'dates',
  'friends',
  'matches',
  'reviews',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
