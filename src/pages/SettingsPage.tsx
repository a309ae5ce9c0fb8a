import type {ReactNode} from 'react';
import {Settings} from '../features/settings';

export default function SettingsPage(): ReactNode {
  return <Settings />;
}
