import type {TokenVault} from './types';

export const tokenVault: TokenVault = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => {},
  clear: async () => {},
};
