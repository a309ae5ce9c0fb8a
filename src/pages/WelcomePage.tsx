import type {ReactNode} from 'react';
import {Welcome} from '../features/session';

export default function WelcomePage(): ReactNode {
  return <Welcome />;
}
