import type {ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type ViewProps} from 'react-native';
import {DISABLED_OPACITY} from './theme';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button, unless given another role, that shows when it is pressed or disabled. */
export function Touchable({style, ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [props.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}, disabled: {opacity: DISABLED_OPACITY}});
