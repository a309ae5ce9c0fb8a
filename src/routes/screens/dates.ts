import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    ProposeDate: {userId: string; counterTo?: string};
  }
}

export const dates: Area = {};
