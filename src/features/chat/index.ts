export {ChatSession} from './ChatSession';
export {
  useConversationList,
  useDeliveryStatus,
  useDraft,
  useMessages,
  useOlderFailure,
  useOutbox,
  usePartnerTyping,
  useReceivedAfter,
  useSetback,
  useThread,
  useThreadFailure,
  useUnreadConversations,
  useUnreadCount,
} from './hooks';
export {
  closedBy,
  isReachable,
  isShort,
  isWritten,
  isYourTurn,
  oldestSeq,
  type ThreadSummary,
} from './state/thread';
export type {Outgoing} from './state/writingSlice';
export {chat} from './store';
