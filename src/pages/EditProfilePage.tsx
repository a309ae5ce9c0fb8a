import type {ReactNode} from 'react';
import {EditProfile, type ProfilePart} from '../features/profile';

export default function EditProfilePage({part}: {part?: ProfilePart}): ReactNode {
  return <EditProfile part={part} />;
}
