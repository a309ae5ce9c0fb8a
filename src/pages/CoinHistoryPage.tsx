import type {ReactNode} from 'react';
import {CoinHistory} from '../features/coins';

export default function CoinHistoryPage(): ReactNode {
  return <CoinHistory />;
}
