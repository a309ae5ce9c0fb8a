import type {ReactNode} from 'react';
import {Report, type ReportProps} from '../features/reports';

export default function ReportPage(props: ReportProps): ReactNode {
  return <Report {...props} />;
}
