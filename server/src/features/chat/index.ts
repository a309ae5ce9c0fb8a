export {appendEntry} from './appendEntry.ts';
export {changeClosure} from './closure.ts';
export {answerTencent, delivery} from './delivery/index.ts';
export {conversationAsEvidence, partnersOf} from './history.ts';
export {markConversationRead} from './markRead.ts';
export {loadConversations, loadThread} from './readConversations.ts';
export {loadMessages} from './readMessages.ts';
export {sendText} from './sendText.ts';
export {announceTyping} from './typing.ts';
