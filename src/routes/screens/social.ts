import {FriendUpdates} from '../../features/friends';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Friends: undefined;
    Favourites: undefined;
    Blocked: undefined;
  }
}

export const social: Area = {
  screens: {
    Friends: {path: 'friends', access: 'member', page: () => import('../../pages/FriendsPage')},
    Favourites: {
      path: 'favourites',
      access: 'member',
      page: () => import('../../pages/FavouritesPage'),
    },
    Blocked: {path: 'blocked', access: 'member', page: () => import('../../pages/BlockedPage')},
  },
  background: [{access: 'member', component: FriendUpdates}],
};
