import type {ReactNode} from 'react';
import {Suspension} from '../features/moderationNotices';

export default function SuspendedPage(): ReactNode {
  return <Suspension />;
}
