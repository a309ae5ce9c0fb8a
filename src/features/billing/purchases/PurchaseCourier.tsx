import {useEffect} from 'react';
import {MINUTE_MS} from '#contract/common/calendar';
import {useForeground, useOnline} from '../../../hooks';
import {getShop} from '../../../services/purchases';
import {deliverUnfinished, onShopEvent} from './checkout';
import {useDebts} from './owed';

/** Sees every paid purchase through to the server, whichever screen is open. */
export function PurchaseCourier(): null {
  const shop = getShop();
  const foreground = useForeground();
  const online = useOnline();
  const ready = foreground && online;
  const owed = useDebts().length > 0;

  useEffect(() => shop?.listen(event => void onShopEvent(shop, event)), [shop]);

  // At launch, on returning to the foreground and on reconnecting.
  useEffect(() => {
    if (shop && ready) void deliverUnfinished(shop);
  }, [shop, ready]);

  useEffect(() => {
    if (!shop || !ready || !owed) return;
    const timer = setInterval(() => void deliverUnfinished(shop), MINUTE_MS);
    return () => clearInterval(timer);
  }, [shop, ready, owed]);

  return null;
}
