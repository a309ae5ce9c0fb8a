import type {ReactNode} from 'react';
import {ProposeDate} from '../features/dates';
import type {RouteParams} from '../hooks';

export default function ProposeDatePage(params: RouteParams['ProposeDate']): ReactNode {
  return <ProposeDate {...params} />;
}
