export {ChatSession} from './ChatSession';
export {
  useConversationList,
  useDeliveryStatus,
  useDraft,
  useOlderFailure,
  useOutbox,
  usePartnerTyping,
  useSetback,
  useThread,
  useUnreadConversations,
} from './hooks';
export {
  closedBy,
  isReachable,
  isWritten,
  isYourTurn,
  unreadCount,
  type Thread,
} from './state/thread';
export type {Outgoing} from './state/writingSlice';
export {chat} from './store';
