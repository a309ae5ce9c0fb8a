import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Setup: undefined;
    Member: {userId: string};
    MyProfile: undefined;
    /** Without a part, all of the profile. */
    EditProfile:
      {part?: 'photos' | 'about' | 'story' | 'seeking' | 'tastes' | 'views' | 'plans'} | undefined;
  }
}

export const profile: Area = {};
