import type {ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type ViewProps} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button, unless given another role, that shows when it is pressed or disabled. */
export function Touchable({style, ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}, disabled: {opacity: 0.45}});
