import type {ReactNode} from 'react';
import {SignIn, type MailedLink} from '../features/auth';

export default function SignInPage(link: MailedLink): ReactNode {
  return <SignIn intent="signIn" link={link} />;
}
