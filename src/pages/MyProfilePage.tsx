import type {ReactNode} from 'react';
import {MyProfile} from '../features/profile';

export default function MyProfilePage(): ReactNode {
  return <MyProfile />;
}
