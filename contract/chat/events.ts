import * as z from 'zod';
import {serverEvent} from '../common/event.ts';
import {messageView} from './views.ts';

export const messageAdded = serverEvent(
  'message.added',
  z.object({partnerId: z.string(), message: messageView}),
);

/** Goes to both members, so that the reader's other devices clear their badges too. */
export const conversationRead = serverEvent(
  'conversation.read',
  z.object({partnerId: z.string(), readerId: z.string(), seq: z.number(), unread: z.number()}),
);

export const partnerTyping = serverEvent('conversation.typing', z.object({partnerId: z.string()}));

/** The partner or the conversation changed in a way that only a fresh read shows. */
export const conversationChanged = serverEvent(
  'conversation.changed',
  z.object({partnerId: z.string()}),
  ['people'],
);
