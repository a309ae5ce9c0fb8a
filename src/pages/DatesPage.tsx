import type {ReactNode} from 'react';
import {DatesTab} from '../features/dates';

export default function DatesPage(): ReactNode {
  return <DatesTab />;
}
