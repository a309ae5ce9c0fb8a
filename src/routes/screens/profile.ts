import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Setup: undefined;
    Member: {userId: string};
    MyProfile: undefined;
    EditProfile: undefined;
  }
}

export const profile: Area = {};
