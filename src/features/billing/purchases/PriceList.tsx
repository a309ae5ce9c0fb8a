import type {ReactNode} from 'react';
import {Banner, Spinner} from '../../../components';
import {useTexts} from '../../../hooks';
import type {Prices} from '../../../services/purchases/types';
import type {PriceQuery} from './usePrices';

interface PriceListProps {
  query: PriceQuery;
  children: (prices: Prices) => ReactNode;
}

/** Shows what is for sale once the store has priced it. */
export function PriceList({query, children}: PriceListProps): ReactNode {
  const t = useTexts('purchases');
  const common = useTexts('common');
  switch (query.status) {
    case 'ready':
      return children(query.prices);
    case 'failed':
      return (
        <Banner message={t('noPrices')} action={{label: common('retry'), onPress: query.retry}} />
      );
    case 'loading':
      return <Spinner />;
    case 'noShop':
      return null;
  }
}
