import type {Conversation, ThreadView} from '../chat/views.ts';
import {requestErrors} from './errors.ts';

interface Standing extends Pick<ThreadView, 'contactLimit'> {
  conversation: Pick<Conversation, 'entriesLeft'> | null;
}

/** The refusal that writing would meet even with Premium, so that it can be said first. */
export function barrierOf({
  conversation,
  contactLimit,
}: Standing): (typeof requestErrors)[keyof typeof requestErrors] | null {
  if (conversation) return conversation.entriesLeft === 0 ? requestErrors.awaiting_reply : null;
  return contactLimit ? requestErrors[contactLimit] : null;
}
