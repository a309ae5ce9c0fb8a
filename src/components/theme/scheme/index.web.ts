import {useSyncExternalStore} from 'react';
import type {UseIsDark} from './types';

// Chromium drops a query's change event if `matches` is read before the next frame. React Native
// Web's `useColorScheme` reads it in every render, which can leave a page in the old colours.
const query = matchMedia('(prefers-color-scheme: dark)');
let dark = query.matches;
const listeners = new Set<() => void>();

query.addEventListener('change', ({matches}) => {
  dark = matches;
  listeners.forEach(listener => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useIsDark: UseIsDark = () => useSyncExternalStore(subscribe, () => dark);
