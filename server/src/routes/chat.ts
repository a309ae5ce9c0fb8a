import {
  changeConversation,
  closeConversation,
  getDelivery,
  getThread,
  listConversations,
  listMessages,
  markRead,
  reopenConversation,
  sendMessage,
  tencentWebhook,
} from '#contract/chat/endpoints';
import {
  answerTencent,
  changeClosure,
  delivery,
  loadConversations,
  loadMessages,
  loadThread,
  markConversationRead,
  sendText,
  tidyConversation,
} from '../features/chat/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(sendMessage, ({deps, caller, body}) => sendText(deps, caller.userId, body)),
  handle(listConversations, ({deps, caller, query}) =>
    loadConversations(deps, caller.userId, query),
  ),
  handle(getThread, ({deps, caller, params}) => loadThread(deps, caller.userId, params.userId)),
  handle(listMessages, ({deps, caller, params, query}) =>
    loadMessages(deps.db, caller.userId, params.id, query),
  ),
  handle(markRead, ({deps, caller, params, body}) =>
    markConversationRead(deps, caller.userId, params.id, body.seq),
  ),
  handle(changeConversation, ({deps, caller, params, body}) =>
    tidyConversation(deps, caller.userId, params.id, body),
  ),
  handle(closeConversation, ({deps, caller, params}) =>
    changeClosure(deps, caller.userId, params.id, 'closed'),
  ),
  handle(reopenConversation, ({deps, caller, params}) =>
    changeClosure(deps, caller.userId, params.id, 'reopened'),
  ),
  handle(getDelivery, ({deps, caller}) => deps.use(delivery).describe(caller.userId)),
  handle(tencentWebhook, ({deps, query}) => answerTencent(deps, query)),
];
