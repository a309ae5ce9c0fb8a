import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Notices: undefined;
    Appeal: {noticeId: string};
    Suspended: undefined;
  }
}

export const moderationNotices: Area = {
  screens: {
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
  },
};
