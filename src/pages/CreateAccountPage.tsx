import type {ReactNode} from 'react';
import {SignIn} from '../features/session';

export default function CreateAccountPage(): ReactNode {
  return <SignIn intent="createAccount" />;
}
