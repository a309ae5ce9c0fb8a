import type {ReactNode} from 'react';
import {MeMenu} from '../features/me';

export default function MePage(): ReactNode {
  return <MeMenu />;
}
