import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say the text when it changes. Browsers need `role="alert"` instead. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
