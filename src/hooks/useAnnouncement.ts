import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

let waiting: string[] = [];

/** A second announcement cuts the first one short, so those of one moment are said together. */
function announce(text: string) {
  if (waiting.push(text) > 1) return;
  void Promise.resolve().then(() => {
    AccessibilityInfo.announceForAccessibility([...new Set(waiting)].join(' '));
    waiting = [];
  });
}

/** Has a phone's screen reader say the text when it changes. Browsers need `role="alert"` instead. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
