import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Blocked: undefined;
  }
}

export const blocks: Area = {
  screens: {
    Blocked: {path: 'blocked', access: 'member', page: () => import('../../pages/BlockedPage')},
  },
};
