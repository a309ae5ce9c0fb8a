import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Likes: undefined;
  }
}

export const likes: Area = {
  screens: {
    Likes: {
      path: 'likes',
      access: 'member',
      page: () => import('../../pages/LikesPage'),
    },
  },
};
