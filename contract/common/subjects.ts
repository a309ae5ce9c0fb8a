/** What cached answers are about. A write or an event names those that it changes. */
export const SUBJECTS = [
  /** The account, its profile, entitlement and coins. */
  'me',
  'sessions',
  'notificationSettings',
  /** What the next mail would tell of. */
  'waitingNews',
  'verification',
  'notices',
  /** Who else can be seen, and as what. */
  'people',
  /** What scores, filters and the order of members are worked out from. */
  'ranking',
  'dealBreakers',
  'savedSearches',
  /** Answers to the fixed-choice questions. */
  'answers',
  'questionsForTwo',
  'introductions',
  /** Likes, passes and matches, and whom a first message took out of Discover. */
  'likes',
  'blocks',
  'favourites',
  'friends',
  'dates',
  /** Which conversations are requests, and which are archived. */
  'requests',
  'requestSettings',
  /** The list of items that wait for a moderator. */
  'queue',
  /** A member's record, as moderators see it. */
  'records',
] as const;
export type Subject = (typeof SUBJECTS)[number];
