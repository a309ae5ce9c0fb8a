import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Friends: undefined;
    Favourites: undefined;
    Blocked: undefined;
  }
}

export const social: Area = {};
