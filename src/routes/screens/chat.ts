import {ChatSession, useUnreadConversations} from '../../features/chat';
import {LiveAccount} from '../../features/socket';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Conversation: {userId: string; draft?: string};
  }
}

export const chat: Area = {
  screens: {
    Conversation: {
      path: 'messages/:userId',
      access: 'member',
      page: () => import('../../pages/ConversationPage'),
    },
  },
  tabs: {
    Messages: {page: () => import('../../pages/MessagesPage'), useBadge: useUnreadConversations},
  },
  background: [
    {access: 'activeAccount', component: LiveAccount},
    {access: 'member', component: ChatSession},
  ],
};
