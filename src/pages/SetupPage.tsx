import type {ReactNode} from 'react';
import {SetupWizard} from '../features/profile';

export default function SetupPage(): ReactNode {
  return <SetupWizard />;
}
