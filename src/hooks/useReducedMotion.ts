import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// Shared, because the system answers late: a sheet that asked for itself would already be moving.
let reduced = false;
const listeners = new Set<() => void>();
let watching = false;

function adopt(value: boolean) {
  reduced = value;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  if (!watching) {
    watching = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(adopt);
    AccessibilityInfo.addEventListener('reduceMotionChanged', adopt);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
