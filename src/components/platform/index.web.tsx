import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {UseHardwareBack, UseWindowTitle, Wrapper} from './types';

export const PlatformRoot: Wrapper = ({children}) => children;

/** Browsers make room for the keyboard by themselves. */
export const AboveKeyboard: Wrapper = ({children}) => <View style={{flex: 1}}>{children}</View>;

/** A browser's back button belongs to its history. */
export const useHardwareBack: UseHardwareBack = () => {};

/** A tab behind another would otherwise still take the keyboard's focus. */
export const TabScene: Wrapper = ({children}) => (
  <View style={{flex: 1, visibility: useIsFocused() ? undefined : 'hidden'} as ViewStyle}>
    {children}
  </View>
);

export const useWindowTitle: UseWindowTitle = title =>
  useFocusEffect(
    useCallback(() => {
      document.title = title;
    }, [title]),
  );
