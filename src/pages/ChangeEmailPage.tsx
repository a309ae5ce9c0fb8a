import type {ReactNode} from 'react';
import {ChangeEmail} from '../features/account';
import type {MailedLink} from '../features/auth';

export default function ChangeEmailPage(link: MailedLink): ReactNode {
  return <ChangeEmail link={link} />;
}
