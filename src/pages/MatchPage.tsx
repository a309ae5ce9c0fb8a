import type {ReactNode} from 'react';
import {MatchScreen} from '../features/matches';
import type {RouteParams} from '../hooks';

export default function MatchPage({userId}: RouteParams['Match']): ReactNode {
  return <MatchScreen userId={userId} />;
}
