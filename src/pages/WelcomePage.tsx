import type {ReactNode} from 'react';
import {Welcome} from '../features/auth';

export default function WelcomePage(): ReactNode {
  return <Welcome />;
}
