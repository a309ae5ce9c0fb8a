import {UnseenMatchesWatch} from '../../features/matches';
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
  background: [{access: 'member', component: UnseenMatchesWatch}],
};
