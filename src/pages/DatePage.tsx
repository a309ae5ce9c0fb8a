import type {ReactNode} from 'react';
import {DateDetails} from '../features/dates';
import {DateSafety} from '../features/dateSafety';
import type {RouteParams} from '../hooks';

export default function DatePage({dateId}: RouteParams['Date']): ReactNode {
  return (
    <DateDetails dateId={dateId}>{date => <DateSafety key={date.id} date={date} />}</DateDetails>
  );
}
