import type {StorePlatform} from '#contract/billing/products';
import {useSay} from '../../../hooks';
import {getShop} from '../../../services/purchases';

/** Fits after "in" and "w". */
export function useStoreName(platform: StorePlatform): string {
  const say = useSay();
  const shop = getShop();
  return shop?.platform === platform && shop.standIn
    ? say(shop.standIn.name)
    : say(`purchases:storeNames.${platform}`);
}
