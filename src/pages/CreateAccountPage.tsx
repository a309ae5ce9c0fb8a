import type {ReactNode} from 'react';
import {SignIn} from '../features/auth';

export default function CreateAccountPage(): ReactNode {
  return <SignIn intent="createAccount" />;
}
