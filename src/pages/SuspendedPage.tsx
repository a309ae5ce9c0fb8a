import type {ReactNode} from 'react';
import {Suspension} from '../features/notices';

export default function SuspendedPage(): ReactNode {
  return <Suspension />;
}
