import {LateEdits, type ProfilePart} from '../../features/profile';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Setup: undefined;
    MyProfile: undefined;
    /** Without a part, all of the profile. */
    EditProfile: {part?: ProfilePart} | undefined;
  }
}

export const profile: Area = {
  screens: {
    Setup: {path: 'setup', access: 'newcomer', page: () => import('../../pages/SetupPage')},
    MyProfile: {path: 'profile', access: 'member', page: () => import('../../pages/MyProfilePage')},
    EditProfile: {
      path: 'profile/edit',
      access: 'member',
      page: () => import('../../pages/EditProfilePage'),
    },
  },
  background: [{access: 'member', component: LateEdits}],
};
