import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    DealBreakers: undefined;
  }
}

export const dealBreakers: Area = {
  screens: {
    DealBreakers: {
      path: 'deal-breakers',
      access: 'member',
      page: () => import('../../pages/DealBreakersPage'),
    },
  },
};
