import type {ReactNode} from 'react';
import {Archive} from '../features/requests';

export default function ArchivePage(): ReactNode {
  return <Archive />;
}
