import type {ReactNode} from 'react';
import {DeleteAccount} from '../features/account';

export default function DeleteAccountPage(): ReactNode {
  return <DeleteAccount />;
}
