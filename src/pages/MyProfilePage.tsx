import type {ReactNode} from 'react';
import {MyProfile} from '../features/profileEditing';

export default function MyProfilePage(): ReactNode {
  return <MyProfile />;
}
