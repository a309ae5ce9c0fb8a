import type {ReactNode} from 'react';
import {DealBreakersForm} from '../features/dealBreakers';

export default function DealBreakersPage(): ReactNode {
  return <DealBreakersForm />;
}
