import {randomId} from '../ids';
import type {TokenVault} from './types';

const ITEM = 'cookie-key';

export const tokenVault: TokenVault = {
  cookieKey() {
    const key = localStorage.getItem(ITEM) ?? randomId();
    localStorage.setItem(ITEM, key);
    return key;
  },
  read: async () => undefined,
  write: async () => {},
  clear: async () => localStorage.removeItem(ITEM),
};
