import {defineErrors} from '../common/errors.ts';
import {MESSAGES_PER_MINUTE, NEW_CONVERSATIONS_PER_DAY} from './rules.ts';

export const chatErrors = defineErrors('chat', {
  conversation_limit: {status: 429, values: {newConversationsPerDay: NEW_CONVERSATIONS_PER_DAY}},
  message_limit: {status: 429, values: {messagesPerMinute: MESSAGES_PER_MINUTE}},
  conversation_closed: {status: 409},
  closed_by_partner: {status: 409},
  links_not_allowed: {status: 403},
  profile_rejected: {status: 403},
  profile_taken_down: {status: 403},
  client_id_reused: {status: 409},
  invalid_webhook: {status: 400},
});
