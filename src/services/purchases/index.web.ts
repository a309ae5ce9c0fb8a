import type {GetShop, Shop} from './types';

let shop: Shop | null = null;

export const getShop: GetShop = () => shop;

/** A browser has no store, unless its entry point brings one before the app starts. */
export function installShop(installed: Shop): void {
  shop = installed;
}
