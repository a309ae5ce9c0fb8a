import type {ReactNode} from 'react';
import {ConversationList} from '../features/chat';

export default function MessagesPage(): ReactNode {
  return <ConversationList />;
}
