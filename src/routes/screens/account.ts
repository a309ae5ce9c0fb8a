import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const account: Area = {};
