import * as Keychain from 'react-native-keychain';
import {reportError} from '../crashReports';
import type {TokenVault} from './types';

const service = 'refresh-token';

/** The newest token until the keychain has it, so that a keychain that fails ends no session. */
let unsaved: string | undefined;

export const tokenVault: TokenVault = {
  async read() {
    if (unsaved) return unsaved;
    // Android can lose the key that the entry is sealed with, and only signing in again mends that.
    const entry = await Keychain.getGenericPassword({service}).catch(() => undefined);
    return entry ? entry.password : undefined;
  },
  async write(refreshToken) {
    unsaved = refreshToken;
    try {
      await Keychain.setGenericPassword('session', refreshToken, {
        service,
        // Keeps the token out of backups and off the member's other devices.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (unsaved === refreshToken) unsaved = undefined;
    } catch (error) {
      reportError(error);
    }
  },
  async clear() {
    unsaved = undefined;
    // Signing out goes on regardless, and the server then voids the token.
    await Keychain.resetGenericPassword({service}).catch(reportError);
  },
};
