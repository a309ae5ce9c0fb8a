export {ChatSession} from './ChatSession';
export {useUnreadConversations} from './hooks';
export {chat} from './store';
export {Conversation} from './ui/Conversation';
export {ConversationList} from './ui/ConversationList';
export type {Inserts} from './ui/MessageRow';
