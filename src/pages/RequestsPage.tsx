import type {ReactNode} from 'react';
import {RequestList} from '../features/requests';

export default function RequestsPage(): ReactNode {
  return <RequestList />;
}
