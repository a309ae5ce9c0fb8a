import {Platform} from 'react-native';
import {isWithin, recentTap, SHIELD_MS, SHIELD_RADIUS, type Spot} from './lastTap';

const ANDROID_DOUBLE_TAP_MS = 300;

let shield: {over: Spot | 'everything'; at: number} | undefined;

export function raiseShield(over: Spot | 'everything'): void {
  shield = {over, at: Date.now()};
}

export function isShielded({x, y}: Spot): boolean {
  if (!shield || !isWithin(SHIELD_MS, shield.at)) return false;
  const {over} = shield;
  return over === 'everything' || Math.hypot(x - over.x, y - over.y) <= SHIELD_RADIUS;
}

/**
 * Opens one of the phone's own dialogs, whose taps the app never hears. So `show` calls `closed`
 * with the answer, which shields the whole screen. Returns a way to call the opening off.
 */
export function openSystemDialog(show: (closed: () => void) => void): () => void {
  const open = () => show(() => raiseShield('everything'));
  const tap = recentTap();
  if (tap) raiseShield(tap);
  // iOS ignores touches while a dialog comes in. Android takes them at once, so the dialog waits.
  if (tap && Platform.OS === 'android') {
    const timer = setTimeout(open, ANDROID_DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }
  open();
  return () => {};
}
