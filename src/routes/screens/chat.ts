import {ChatSession, useUnreadConversations} from '../../features/chat';
import {LiveAccount} from '../../features/socket';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Conversation: {userId: string; draft?: string};
    Requests: undefined;
    Archive: undefined;
    RequestSettings: undefined;
  }
}

export const chat: Area = {
  screens: {
    Conversation: {
      path: 'messages/:userId',
      access: 'member',
      page: () => import('../../pages/ConversationPage'),
    },
    Requests: {path: 'requests', access: 'member', page: () => import('../../pages/RequestsPage')},
    Archive: {path: 'archive', access: 'member', page: () => import('../../pages/ArchivePage')},
    RequestSettings: {
      path: 'settings/requests',
      access: 'member',
      page: () => import('../../pages/RequestSettingsPage'),
    },
  },
  tabs: {
    Messages: {
      page: () => import('../../pages/MessagesPage'),
      useBadge: useUnreadConversations,
      staysBeside: 'Conversation',
    },
  },
  background: [
    {access: 'activeAccount', component: LiveAccount},
    {access: 'member', component: ChatSession},
  ],
};
