import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Favourites: undefined;
  }
}

export const favourites: Area = {
  screens: {
    Favourites: {
      path: 'favourites',
      access: 'member',
      page: () => import('../../pages/FavouritesPage'),
    },
  },
};
