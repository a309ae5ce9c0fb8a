import type {ReactNode} from 'react';
import {RequestSettings} from '../features/requests';

export default function RequestSettingsPage(): ReactNode {
  return <RequestSettings />;
}
