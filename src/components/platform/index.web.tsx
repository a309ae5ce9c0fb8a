import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {LIST_PANE_ID} from '../wide/listPane';
import type {UseScreenFocus, UseWindowCount, UseWindowTitle, Wrapper} from './types';

export const PlatformRoot: Wrapper = ({children}) => children;

const styles = StyleSheet.create({frame: {flex: 1, pointerEvents: 'box-none'}});

/** Browsers make room for the keyboard by themselves. */
export const AboveKeyboard: Wrapper = ({children}) => <View style={styles.frame}>{children}</View>;

// Hidden, a covered tab takes no focus. Its content is also skipped, or covering it would restyle it.
const COVERED = {flex: 1, visibility: 'hidden', contentVisibility: 'hidden'} as ViewStyle;

export const TabScene: Wrapper = ({children}) => (
  <View style={useIsFocused() ? {flex: 1} : COVERED}>{children}</View>
);

/** Detached, a list's rows would measure nothing, and it would mount them all to fill the screen. */
export const DETACHES_COVERED_SCREENS: boolean = false;

const browserTab = {title: document.title, count: 0};

function nameTab(change: Partial<typeof browserTab>): void {
  const {title, count} = Object.assign(browserTab, change);
  document.title = count > 0 ? `(${count}) ${title}` : title;
}

export const useWindowTitle: UseWindowTitle = title =>
  useFocusEffect(useCallback(() => nameTab({title}), [title]));

export const useWindowCount: UseWindowCount = count =>
  useEffect(() => {
    nameTab({count});
    return () => nameTab({count: 0});
  }, [count]);

/** It is nowhere, on a covered screen, or on the row that opened this screen beside its list. */
function focusIsLost(screen: HTMLElement): boolean {
  const {activeElement, body} = document;
  if (!activeElement || activeElement === body) return true;
  const left = activeElement.closest(`[aria-hidden=true], #${LIST_PANE_ID}`);
  return !!left && !screen.contains(activeElement);
}

export const useScreenFocus: UseScreenFocus = ref => {
  const last = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = ref.current as unknown as HTMLElement;
      const remember = ({target}: FocusEvent) => void (last.current = target as HTMLElement);
      screen.addEventListener('focusin', remember);
      const frame = requestAnimationFrame(() => {
        if (!focusIsLost(screen)) return;
        // A tap leaves a caret in the hidden screen, which Chromium would search for in every frame.
        getSelection()?.removeAllRanges();
        const title = screen.querySelector('h1');
        title?.setAttribute('tabindex', '-1');
        (last.current?.isConnected ? last.current : title)?.focus({preventScroll: true});
      });
      return () => {
        cancelAnimationFrame(frame);
        screen.removeEventListener('focusin', remember);
      };
    }, [ref]),
  );
};
