import * as Keychain from 'react-native-keychain';
import type {TokenVault} from './types';

const service = 'refresh-token';

export const tokenVault: TokenVault = {
  usesCookie: false,
  async read() {
    // Android can lose the key that the entry is sealed with, and only signing in again mends that.
    const entry = await Keychain.getGenericPassword({service}).catch(() => undefined);
    return entry ? entry.password : undefined;
  },
  async write(refreshToken) {
    await Keychain.setGenericPassword('session', refreshToken, {
      service,
      // Keeps the token out of backups and off the member's other devices.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
