import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Premium: undefined;
  }
}

export const billing: Area = {};
