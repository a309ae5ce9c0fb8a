import type {StorePlatform} from '#contract/billing/products';
import {useSay} from '../../../hooks';
import {getShop} from '../../../services/purchases';

const STORE_NAMES = {
  ios: {en: 'the App Store', pl: 'App Store'},
  android: {en: 'Google Play', pl: 'Google Play'},
};

/** Fits after "in" and "w". */
export function useStoreName(platform: StorePlatform): string {
  const say = useSay();
  const shop = getShop();
  return shop?.platform === platform && shop.standIn
    ? say(shop.standIn.name)
    : say(STORE_NAMES[platform]);
}
