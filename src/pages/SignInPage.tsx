import type {ReactNode} from 'react';
import {SignIn} from '../features/session';

export default function SignInPage(): ReactNode {
  return <SignIn intent="signIn" />;
}
