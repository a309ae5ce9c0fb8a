import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Match: {userId: string};
  }
}

export const matches: Area = {
  screens: {
    Match: {
      path: 'matches/:userId',
      access: 'member',
      page: () => import('../../pages/MatchPage'),
    },
  },
};
