import type {MailedLink} from '../../features/auth';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Settings: undefined;
    ChangeEmail: MailedLink | undefined;
    Devices: undefined;
    DeleteAccount: undefined;
  }
}

export const account: Area = {
  screens: {
    Settings: {
      path: 'settings',
      access: 'activeAccount',
      page: () => import('../../pages/SettingsPage'),
    },
    ChangeEmail: {
      path: 'settings/email',
      access: 'activeAccount',
      page: () => import('../../pages/ChangeEmailPage'),
    },
    Devices: {
      path: 'settings/devices',
      access: 'activeAccount',
      page: () => import('../../pages/DevicesPage'),
    },
    DeleteAccount: {
      path: 'settings/delete-account',
      access: 'anyAccount',
      page: () => import('../../pages/DeleteAccountPage'),
    },
  },
};
