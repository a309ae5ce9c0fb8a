import {useWaitingCount} from '../../features/me';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    SignIn: undefined;
    CreateAccount: undefined;
  }
}

export const session: Area = {
  screens: {
    Welcome: {path: 'welcome', access: 'guest', page: () => import('../../pages/WelcomePage')},
    SignIn: {path: 'sign-in', access: 'guest', page: () => import('../../pages/SignInPage')},
    CreateAccount: {
      path: 'join',
      access: 'guest',
      page: () => import('../../pages/CreateAccountPage'),
    },
  },
  tabs: {Me: {page: () => import('../../pages/MePage'), useBadge: useWaitingCount}},
};
