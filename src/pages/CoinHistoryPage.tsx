import type {ReactNode} from 'react';
import {CoinHistory} from '../features/billing';

export default function CoinHistoryPage(): ReactNode {
  return <CoinHistory />;
}
