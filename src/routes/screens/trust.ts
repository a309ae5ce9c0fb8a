import {NoticeUpdates} from '../../features/moderationNotices';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Report: {userId: string; conversationId?: string};
    Verification: undefined;
    Notices: undefined;
    Appeal: {noticeId: string};
    Suspended: undefined;
    Moderation: undefined;
    ModerationCase: {id: string};
    ModerationMember: {userId: string};
    ModerationHistory: {userId: string};
  }
}

export const trust: Area = {
  screens: {
    Report: {
      path: 'report/:userId',
      access: 'member',
      page: () => import('../../pages/ReportPage'),
    },
    Verification: {
      path: 'verification',
      access: 'member',
      page: () => import('../../pages/VerificationPage'),
    },
    Notices: {
      path: 'notices',
      access: 'activeAccount',
      page: () => import('../../pages/NoticesPage'),
    },
    Appeal: {
      path: 'notices/:noticeId/appeal',
      access: 'anyAccount',
      page: () => import('../../pages/AppealPage'),
    },
    Suspended: {
      path: 'suspended',
      access: 'suspended',
      page: () => import('../../pages/SuspendedPage'),
    },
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
  background: [{access: 'activeAccount', component: NoticeUpdates}],
};
