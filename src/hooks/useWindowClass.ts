import {useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';

export type WindowClass = 'phone' | 'tablet' | 'laptop';

/** Room for the rail and two panes, each as wide as the narrowest phone. */
const TABLET_FROM = 720;
const LAPTOP_FROM = 1200;

/** Goes by the window and not the device. Large text needs more room for the same layout. */
export function windowClass(): WindowClass {
  const {width, fontScale} = Dimensions.get('window');
  const room = width / Math.max(1, fontScale);
  if (room < TABLET_FROM) return 'phone';
  return room < LAPTOP_FROM ? 'tablet' : 'laptop';
}

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useWindowClass(): WindowClass {
  return useSyncExternalStore(subscribe, windowClass);
}

/** From tablet width. */
export function useIsWide(): boolean {
  return useWindowClass() !== 'phone';
}
