import {useEffect, useState} from 'react';
import {useOnline} from '../../../hooks';
import {getShop} from '../../../services/purchases';
import type {Prices} from '../../../services/purchases/types';

export type PriceQuery =
  | {status: 'noShop' | 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'ready'; prices: Prices};

/** The store's own prices, which are never kept: they depend on the customer's country. */
export function usePrices(): PriceQuery {
  const shop = getShop();
  const online = useOnline();
  const [answer, setAnswer] = useState<Prices | 'failed'>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    shop?.prices().then(
      prices => current && setAnswer(Object.values(prices).some(Boolean) ? prices : 'failed'),
      () => current && setAnswer(known => known ?? 'failed'),
    );
    return () => {
      current = false;
    };
  }, [shop, online, attempt]);

  function retry() {
    setAnswer(undefined);
    setAttempt(attempt + 1);
  }

  if (!shop) return {status: 'noShop'};
  if (!answer) return {status: 'loading'};
  return answer === 'failed' ? {status: 'failed', retry} : {status: 'ready', prices: answer};
}
