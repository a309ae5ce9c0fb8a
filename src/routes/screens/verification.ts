import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Verification: undefined;
  }
}

export const verification: Area = {
  screens: {
    Verification: {
      path: 'verification',
      access: 'member',
      page: () => import('../../pages/VerificationPage'),
    },
  },
};
