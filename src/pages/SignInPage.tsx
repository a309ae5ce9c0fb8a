import type {ReactNode} from 'react';
import {SignIn} from '../features/auth';

export default function SignInPage(): ReactNode {
  return <SignIn intent="signIn" />;
}
