import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Report: {userId: string; conversationId?: string};
  }
}

export const reports: Area = {
  screens: {
    Report: {
      path: 'report/:userId',
      access: 'member',
      page: () => import('../../pages/ReportPage'),
    },
  },
};
