import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView, KeyboardProvider} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {UseScreenFocus, UseWindowCount, UseWindowTitle, Wrapper} from './types';

export const PlatformRoot: Wrapper = ({children}) => (
  <GestureHandlerRootView style={styles.fill}>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

/** Shrinks to the room above the keyboard, which also covers the home bar's inset. */
export const AboveKeyboard: Wrapper = ({children}) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    style={styles.frame}
  >
    {children}
  </KeyboardAvoidingView>
);

export const TabScene: Wrapper = ({children}) => children;

export const DETACHES_COVERED_SCREENS: boolean = true;

export const useWindowTitle: UseWindowTitle = () => {};

export const useWindowCount: UseWindowCount = () => {};

/** A phone's screen reader moves to a new screen by itself. */
export const useScreenFocus: UseScreenFocus = () => {};

const styles = StyleSheet.create({fill: {flex: 1}, frame: {flex: 1, pointerEvents: 'box-none'}});
