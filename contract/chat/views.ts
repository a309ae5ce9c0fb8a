import * as z from 'zod';
import {whenUnknown} from '../common/unknown.ts';
import {instant} from '../common/schemas.ts';
import {memberCard, memberRef} from '../members/views.ts';
import {CONTACT_LIMITS} from '../requests/rules.ts';
import {SCAM_WARNINGS} from '../scams/kinds.ts';
import {BASIC_KINDS, messageContent} from './content.ts';

/** One line of a conversation. */
export const messageView = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Counts from 1 within the conversation, with no gaps. */
  seq: z.number(),
  senderId: z.string(),
  /** Only the sender receives it. */
  clientId: z.string().nullable(),
  content: messageContent,
  /** With `text` and `dateId`: the nearest thing to `content` that any client can draw. */
  kind: z.enum(BASIC_KINDS),
  text: z.string().nullable(),
  dateId: z.string().nullable(),
  /** Only the recipient receives it. */
  warning: z.enum(SCAM_WARNINGS).nullable(),
  /**
   * Part of a request that may offend, to be hidden until asked for. Only the recipient receives it.
   * In `lastMessage` and in events its words are then only in `content`.
   */
  folded: z.boolean().optional(),
  sentAt: instant,
  readAt: instant.nullable(),
});
// Leaving one out would put a gap in `seq`.
whenUnknown(messageView, (message, text) => ({
  ...message,
  content: {kind: 'text', text},
  kind: 'text',
  text,
  dateId: null,
  warning: null,
  folded: undefined,
}));
export type Message = z.infer<typeof messageView>;

export const conversationView = z.object({
  id: z.string(),
  partner: memberRef,
  /** The conversation is closed for as long as this has the `kind` `closed`. */
  lastMessage: messageView,
  unread: z.number(),
  /** How far each side has read. */
  readSeq: z.number(),
  partnerReadSeq: z.number(),
  /** For both members, until its recipient replies or accepts. */
  isRequest: z.boolean().optional(),
  /** Only for a request's sender: how many more entries they can write. */
  entriesLeft: z.number().nullish(),
  /** Only for a request's recipient, and only of a sender who can be seen. */
  sender: memberCard.pick({age: true, city: true, score: true}).nullish(),
  /** The caller's own side, which the partner never sees. */
  archived: z.boolean().optional(),
  muted: z.boolean().optional(),
});
export type Conversation = z.infer<typeof conversationView>;

/** What a member should know before writing to someone. */
export const threadView = z.object({
  partner: memberRef,
  /** Who the partner is and what the two share, while the caller may see their profile. */
  card: whenUnknown(memberCard.nullish(), () => null),
  /** Null until one of the two writes. */
  conversation: conversationView.nullable(),
  /** False while the partner can read but not answer. Null when they cannot be reached at all. */
  partnerCanReply: z.boolean().nullable(),
  /** The partner's limit on first contact, if it stops the caller from writing first. */
  contactLimit: z.enum(CONTACT_LIMITS).nullish(),
});
export type ThreadView = z.infer<typeof threadView>;

export const deliveryView = z.object({
  /** Null when messages arrive over the service's own socket. */
  tencent: z.object({sdkAppId: z.number(), userId: z.string(), userSig: z.string()}).nullable(),
});
export type DeliveryView = z.infer<typeof deliveryView>;
