/** Every sentence that a push can say. A test follows each from its cause to the screen that it opens. */
export const PUSH_TEXTS = [
  'server/billing:trialEnding',
  'server/billing:trialEnded',
  'server/chat:push',
  'server/dates:push.proposed',
  'server/dates:push.countered',
  'server/dates:push.accepted',
  'server/dates:push.declined',
  'server/dates:push.cancelled',
  'server/dates:push.severed',
  'server/dates:push.explained',
  'server/dates:push.reminder',
  'server/dates:push.checkIn',
  'server/dates:push.mutualYes',
  'server/discovery:alertMail.news',
  'server/friends:requested',
  'server/friends:accepted',
  'server/likes:like',
  'server/likes:match',
  'server/moderation:decideProfile.profileApproved',
  'server/moderationNotices:sendNotice.youHaveMessage',
] as const;
export type PushText = (typeof PUSH_TEXTS)[number];
