import type {ReactNode} from 'react';
import {SetupWizard} from '../features/setup';

export default function SetupPage(): ReactNode {
  return <SetupWizard />;
}
