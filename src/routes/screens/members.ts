import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Member: {userId: string};
  }
}

export const members: Area = {
  screens: {
    Member: {
      path: 'members/:userId',
      access: 'member',
      page: () => import('../../pages/MemberPage'),
    },
  },
};
