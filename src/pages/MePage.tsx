import type {ReactNode} from 'react';
import {MeMenu} from '../features/menus';

export default function MePage(): ReactNode {
  return <MeMenu />;
}
