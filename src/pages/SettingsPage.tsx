import type {ReactNode} from 'react';
import {Settings} from '../features/menus';

export default function SettingsPage(): ReactNode {
  return <Settings />;
}
