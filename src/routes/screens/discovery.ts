import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    FindFriends: undefined;
    DealBreakers: undefined;
  }
}

export const discovery: Area = {};
