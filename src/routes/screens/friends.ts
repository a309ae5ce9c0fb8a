import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Friends: undefined;
  }
}

export const friends: Area = {
  screens: {
    Friends: {path: 'friends', access: 'member', page: () => import('../../pages/FriendsPage')},
  },
};
