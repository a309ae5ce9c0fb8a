export {ChatSession} from './ChatSession';
export {useConversationList, useDraft, useUnreadConversations} from './hooks';
export {chat} from './store';
export {Conversation} from './ui/Conversation';
export {ConversationList} from './ui/ConversationList';
export type {Inserts} from './ui/MessageRow';
