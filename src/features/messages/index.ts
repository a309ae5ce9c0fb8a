export {Conversation} from './Conversation';
export {ConversationList} from './ConversationList';
export type {Inserts} from './MessageRow';
