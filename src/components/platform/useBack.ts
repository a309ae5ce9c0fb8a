import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {interceptBack} from './back';

/** Takes over Android's back button and a browser's. Null leaves them to whatever lies beneath. */
export function useBack(onBack: (() => void) | null): void {
  const active = onBack !== null;
  // A new function must not move this ahead of a sheet that was opened since.
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => (active ? interceptBack(() => goBack()) : undefined), [active]);
}

/** The same for a screen, while it is in view. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useBack(useIsFocused() ? onBack : null);
}
