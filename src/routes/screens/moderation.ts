import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Moderation: undefined;
    ModerationCase: {id: string};
    ModerationMember: {userId: string};
    ModerationHistory: {userId: string};
  }
}

export const moderation: Area = {
  screens: {
    Moderation: {
      path: 'moderation',
      access: 'moderator',
      page: () => import('../../pages/ModerationPage'),
    },
    ModerationCase: {
      path: 'moderation/queue/:id',
      access: 'moderator',
      page: () => import('../../pages/ModerationCasePage'),
    },
    ModerationMember: {
      path: 'moderation/members/:userId',
      access: 'moderator',
      page: () => import('../../pages/ModerationMemberPage'),
    },
    ModerationHistory: {
      path: 'moderation/members/:userId/history',
      access: 'moderator',
      page: () => import('../../pages/ModerationHistoryPage'),
    },
  },
};
