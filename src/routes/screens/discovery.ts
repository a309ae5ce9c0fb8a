import {RankingUpdates} from '../../features/discovery';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Answered: undefined;
    FindFriends: undefined;
    SavedSearches: undefined;
  }
}

export const discovery: Area = {
  tabs: {
    Discover: {page: () => import('../../pages/DiscoverPage')},
    Search: {page: () => import('../../pages/SearchPage')},
  },
  screens: {
    Answered: {path: 'answered', access: 'member', page: () => import('../../pages/AnsweredPage')},
    FindFriends: {
      path: 'find-friends',
      access: 'member',
      page: () => import('../../pages/FindFriendsPage'),
    },
    SavedSearches: {
      path: 'saved-searches',
      access: 'member',
      page: () => import('../../pages/SavedSearchesPage'),
    },
  },
  background: [{access: 'member', component: RankingUpdates}],
};
