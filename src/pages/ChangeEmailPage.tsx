import type {ReactNode} from 'react';
import {ChangeEmail} from '../features/account';

export default function ChangeEmailPage(): ReactNode {
  return <ChangeEmail />;
}
