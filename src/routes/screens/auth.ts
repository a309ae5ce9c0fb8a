import type {MailedLink} from '../../features/auth';
import {useWaitingCount} from '../../features/menus';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    SignIn: MailedLink | undefined;
    CreateAccount: undefined;
  }
}

export const auth: Area = {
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
