import {openSystemSettings} from '../services/device';
import {useSay} from './useTexts';

/** A banner's way to the phone's settings, after a permission was denied. A browser has none. */
export function useSettingsAction(): {label: string; onPress: () => unknown} | undefined {
  const say = useSay();
  return openSystemSettings
    ? {label: say('common:openSettings'), onPress: openSystemSettings}
    : undefined;
}
