import type {ReactNode} from 'react';
import {ConversationList} from '../features/messages';

export default function MessagesPage(): ReactNode {
  return <ConversationList />;
}
